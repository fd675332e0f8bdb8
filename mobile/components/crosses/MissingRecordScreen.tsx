import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { NothingHere } from '@/components/ui/NothingHere';

interface Props {
  title: string;
  heading: string;
}

export function MissingRecordScreen({ title, heading }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={title}>
      <NothingHere
        icon="help-outline"
        title={heading}
        message={t('crosses.missingMessage')}
      >
        <Button
          label={t('crosses.seeAll')}
          onPress={() => navigation.navigate('Crosses')}
        />
      </NothingHere>
    </Screen>
  );
}
