import type { User } from '@dahlia/domain/accounts/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layout/Row';
import { Stack } from '@/components/layout/Stack';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';
import { useIsMember } from '@/hooks/useUser';
import { formatEmail } from '@/locales/format';
import { size } from '@/theme/tokens';
import { AccountProfileSheet } from './AccountProfileSheet';

interface Props {
  user: User;
}

export function AccountProfileCard({ user }: Props) {
  const { t } = useTranslation();
  const isMember = useIsMember();
  const [isEditing, setEditing] = useState(false);
  return (
    <Card>
      <Row gap="md">
        <IconCircle name="person-outline" tone="action" size={size.field} />
        <Stack grow gap="xs">
          <Text variant="title">{user.displayName || t('account.noName')}</Text>
          <Row wrap gap="xs">
            <Badge
              tone={isMember ? 'gold' : 'neutral'}
              label={t(isMember ? 'account.member' : 'account.free')}
            />
            {user.role === 'moderator' && (
              <Badge tone="action" label={t('account.moderator')} />
            )}
            {!!user.state && <Badge label={user.state} />}
          </Row>
        </Stack>
        <IconButton
          icon="create-outline"
          label={t('account.editProfile')}
          onPress={() => setEditing(true)}
        />
      </Row>
      <Text variant="small" tone="faint">
        {formatEmail(user.email)}
      </Text>
      {isEditing && (
        <AccountProfileSheet user={user} onClose={() => setEditing(false)} />
      )}
    </Card>
  );
}
