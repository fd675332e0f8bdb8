import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { BoundCountField } from '@/components/forms/CountField';
import { Button } from '@/components/ui/Button';
import { renderScreen } from '../../support/renderScreen';

function Form({ onSave }) {
  const { control, handleSubmit } = useForm({ defaultValues: { tubers: 1 } });
  return (
    <>
      <BoundCountField stepper control={control} name="tubers" label="Tubers" />
      <Button
        label="Save"
        onPress={handleSubmit(({ tubers }) => onSave(tubers))}
      />
    </>
  );
}

const press = name => userEvent.press(screen.getByRole('button', { name }));

it.each([
  ['', null],
  ['0', 0],
  ['1,084', 1084],
])('saves "%s" as %s', async (typed, saved) => {
  const onSave = jest.fn();
  renderScreen(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Tubers'), typed);
  await press('Save');
  expect(onSave).toHaveBeenCalledWith(saved);
});

it('keeps "2.5" in sight and refuses it in words', async () => {
  const onSave = jest.fn();
  renderScreen(<Form onSave={onSave} />);
  fireEvent.changeText(screen.getByLabelText('Tubers'), '2.5');
  await press('Save');
  expect(screen.getByLabelText('Tubers')).toHaveDisplayValue('2.5');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number.');
  expect(onSave).not.toHaveBeenCalled();
});

it('steps down no further than zero', async () => {
  renderScreen(<Form onSave={jest.fn()} />);
  await press('One fewer');
  expect(screen.getByLabelText('Tubers')).toHaveDisplayValue('0');
  expect(screen.getByRole('button', { name: 'One fewer' })).toBeDisabled();
});
