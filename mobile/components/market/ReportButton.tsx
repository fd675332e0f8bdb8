import { checked } from '@dahlia/domain/common/checked';
import { type ReportKind, newReportSchema } from '@dahlia/domain/market/report';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { marketService } from '@/services/market.service';
import { requireAccount } from '@/stores/access';
import { showToast } from '@/stores/toasts';
import { MessageSheet } from './MessageSheet';

interface Props {
  kind: ReportKind;
  /** A photo goes by its media id. */
  targetId: string;
}

export function ReportButton({ kind, targetId }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t(`safety.report.${kind}`);

  async function send({ text: reason }: { text: string }) {
    await marketService.report(
      checked(newReportSchema, { kind, targetId, reason })
    );
    showToast(t('safety.reported'));
  }

  return (
    <>
      <IconButton
        icon="flag-outline"
        label={title}
        onPress={async () => setOpen(await requireAccount())}
      />
      {isOpen && (
        <MessageSheet
          title={title}
          label={t('safety.reason')}
          onSend={send}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
