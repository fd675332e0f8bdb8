import type { Variety } from '@dahlia/domain/library/variety';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { usePlants } from '@/hooks/usePlants';
import { addVarietyToGarden } from '@/stores/catalogue/addToGarden';

/** Adds a variety and opens its plant, or leads to the plant that is there. */
export function AddToGardenButton({ variety }: { variety: Variety }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isAdding, setAdding] = useState(false);
  const grown = usePlants().find(
    ({ plant }) => plant.fields.varietyId === variety.id
  );

  async function add() {
    setAdding(true);
    const plantId = await addVarietyToGarden(variety);
    setAdding(false);
    if (plantId) navigation.navigate('Plant', { plantId });
  }

  return (
    <Row wrap>
      {grown && (
        <Button
          grow
          small
          variant="secondary"
          label={t('library.inYourGarden')}
          onPress={() => navigation.navigate('Plant', { plantId: grown.id })}
        />
      )}
      <Button
        grow
        small={!!grown}
        icon="add"
        label={t('library.addToGarden')}
        busy={isAdding}
        onPress={add}
      />
    </Row>
  );
}
