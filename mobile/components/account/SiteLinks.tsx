import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Button } from '@/components/ui/Button';
import { useSite } from '@/hooks/useSite';

/** The operator's terms, privacy notice and address, those that are set. */
export function SiteLinks() {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl, contactEmail } = useSite() ?? {};
  const links = [
    { label: t('account.terms'), url: termsUrl },
    { label: t('account.privacy'), url: privacyUrl },
    {
      label: contactEmail ?? '',
      url: contactEmail && `mailto:${contactEmail}`,
    },
  ].flatMap(({ label, url }) => (url ? [{ label, url }] : []));
  if (links.length === 0) return null;

  return (
    <Row wrap justify="center" gap="none">
      {links.map(({ label, url }) => (
        <Button
          key={url}
          small
          role="link"
          variant="quiet"
          label={label}
          onPress={() => openURL(url)}
        />
      ))}
    </Row>
  );
}
