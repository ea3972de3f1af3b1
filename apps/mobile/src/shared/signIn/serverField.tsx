import { t } from 'i18next';
import { z } from 'zod';
import { readServerAddress } from '../../api/serverAddress';
import { TextField } from '../../components/form/fields';

export const typedServer = z.string().transform((input, { issues }) => {
  const read = readServerAddress(input);
  if ('address' in read) return read.address;
  issues.push({ code: 'custom', input, message: t(`signIn.${read.problem}`) });
  return z.NEVER;
});

export function ServerField(props: Omit<Parameters<typeof TextField>[0], 'name'>) {
  return (
    <TextField name="server" autoCapitalize="none" autoCorrect={false} inputMode="url" variant="body" {...props} />
  );
}
