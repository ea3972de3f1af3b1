import { readMillSettings, readOpenBags } from '@mill/core';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useFreshRead } from '../../data/queries';
import type { ScreenProps } from '../../navigation/routes';
import { GiveFlourForm } from './GiveFlourForm';

export function GiveFlourScreen({ route: { params } }: ScreenProps<'GiveFlour'>) {
  const { t } = useTranslation();
  const { customerId, orderId } = params;
  const open = useFreshRead(async (books) => ({
    ...(await readOpenBags(books, customerId, orderId)),
    mill: await readMillSettings(books),
  }));
  return (
    <Loaded query={open}>
      {(found) =>
        found.bags.length ? (
          <GiveFlourForm {...found} customerId={customerId} orderId={orderId} />
        ) : (
          <Page>
            <Notice icon="sack-outline" title={t('giveFlour.none')} body={t('giveFlour.noneBody')} />
          </Page>
        )
      }
    </Loaded>
  );
}
