import { t } from 'i18next';
import { z } from 'zod';
import { Form } from '../../components/form/Form';
import { Text } from '../../components/Text';
import { moveToAddress } from '../../session/session';
import { useSession } from '../../session/sessionState';
import { ServerField, typedServer } from '../../shared/signIn/serverField';
import { useScreenForm } from '../../shared/useScreenForm';

export function ServerAddressScreen() {
  const session = useSession();
  const entryForm = useScreenForm({
    schema: z.object({ server: typedServer }),
    initial: { server: session.account.server },
    save: async (_, { server }) => server && moveToAddress(session, server),
    fieldFor: () => 'server',
  });
  return (
    <Form {...entryForm}>
      <Text>{t('settings.serverBody')}</Text>
      <ServerField label={t('signIn.server')} autoFocus onSubmitEditing={entryForm.submit} />
    </Form>
  );
}
