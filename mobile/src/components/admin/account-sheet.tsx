import type { AdminAccount } from '@gainline/shared/admin/program-overview';
import { useState, type ReactElement } from 'react';
import { useRemoveAccount, useResetPassword, useSetRole } from '@/api/admin';
import { ActionSheet } from '@/components/ui/action-sheet';
import { Row, Rows } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useMe } from '@/hooks/store/use-me';
import { EditAccountSheet } from './edit-account-sheet';
import type { IssuedLink } from './link-sheet';

interface Props {
  account: AdminAccount;
  onLink: (link: IssuedLink) => void;
  onClose: () => void;
}

export function AccountSheet({ account, onLink, onClose }: Props): ReactElement {
  const { id, name, role, hasPassword } = account;
  const isMe = useMe().id === id;
  const [resetPassword, setRole, remove] = [useResetPassword(), useSetRole(), useRemoveAccount()];

  const passwordAction = {
    icon: 'key-outline',
    label: hasPassword ? 'Reset password' : 'Make a new link',
    message: hasPassword
      ? `${name} is signed out everywhere, and chooses a new password through a one-time link. Work waiting on their phone is kept.`
      : 'The earlier link stops working.',
    run: async () => onLink({ name, ...(await resetPassword(id)) }),
  } as const;
  const roleAction = {
    icon: 'shield-outline',
    label: role === 'admin' ? 'Make coach only' : 'Make admin',
    message: `An admin manages accounts, teams and the Standard, and can export or erase any player's records.`,
    run: () => setRole({ id, role: role === 'admin' ? 'coach' : 'admin' }).then(onClose),
  } as const;
  const removeAction = {
    icon: 'person-remove-outline',
    label: 'Remove account',
    message: `${name} is signed out everywhere. Their scores stay, but work that their phone has not sent never arrives.`,
    run: () => remove(id).then(() => showToast(`${name} was removed`, 'success')),
  } as const;
  const actions = [...(isMe ? [] : [passwordAction]), roleAction, removeAction];
  const [chosen, choose] = useState<(typeof actions)[number]>();
  const [editing, setEditing] = useState(false);

  if (editing) return <EditAccountSheet account={account} onLink={onLink} onClose={onClose} />;
  if (chosen) {
    return (
      <ActionSheet
        title={name}
        message={chosen.message}
        confirmLabel={chosen.label}
        danger={chosen.label === removeAction.label}
        onConfirm={chosen.run}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Rows>
        <Row icon="create-outline" title="Edit name or e-mail" onPress={() => setEditing(true)} />
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            iconColor={action === removeAction ? 'danger' : 'brand'}
            title={action.label}
            onPress={() => choose(action)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
