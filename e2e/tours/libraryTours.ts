import { subHours } from 'date-fns/subHours';
import { SAMPLE_BARCODES } from '../../dev/samples/sampleBarcodes';
import { buildHistoryEntry } from '../../dev/storageSeed';
import { lightSchema } from '../../src/types/product.type';
import {
  fillField,
  getVisibleText,
  openTab,
  pressButton,
} from '../support/userActions';
import type { Tour } from './tour';

const EARLIER_SCANS = Array.from({ length: 22 }, (_, index) =>
  buildHistoryEntry(
    index,
    {
      light: lightSchema.options[(index * index) % 7] ?? 'green',
      additives: ['E250', 'E102', 'E407'].slice(0, index % 4),
    },
    subHours(new Date(), 12 + index * 6),
  ),
);

export const LIBRARY_TOURS: Tour[] = [
  {
    name: 'empty',
    seed: {},
    async visitStates({ page, t, inspectState }) {
      await openTab(page, t('history.title'));
      await inspectState('history', t('history.empty'));
      await pressButton(page, t('summary.title'));
      await inspectState('summary', t('summary.empty'));
      await openTab(page, t('collections.title'));
      await inspectState('collections', t('collections.empty'));
      await pressButton(page, t('collections.createFirst'));
      await pressButton(page, t('common.save'));
      await inspectState('name dialog', t('collections.error.too_short'));
      await fillField(page, t('common.name'), 'Desayunos');
      await pressButton(page, t('common.save'));
      await pressButton(page, /^Desayunos/);
      await inspectState('collection', t('collections.noItems'));
    },
  },
  {
    name: 'history',
    seed: { allergens: ['milk'], history: EARLIER_SCANS },
    async visitStates({ phone, page, t, inspectState }) {
      for (const sampleName of [
        'shampoo',
        'oatFlakes',
        'tracesOnly',
        'longName',
      ] as const) {
        await phone.scanBarcode(SAMPLE_BARCODES[sampleName]);
        await getVisibleText(page, t('disclaimer.short')).waitFor();
        await pressButton(page, t('common.back'));
      }
      await phone.setOffline(true);
      await phone.scanBarcode(SAMPLE_BARCODES.nutella);
      await inspectState('offline', t('pending.saved'));
      await pressButton(page, t('common.back'));
      await openTab(page, t('history.title'));
      await inspectState('list', t('allergen.milk'));
      await phone.setOffline(false);
      await inspectState('resolved', t('pending.conflictTitle'));
      await pressButton(page, t('common.understood'));
      await page.getByRole('searchbox').fill('zzz');
      await inspectState('no matches', t('history.noMatches'));
      await pressButton(page, t('summary.title'));
      await inspectState('summary', t('summary.chartTitle'));
    },
  },
  {
    name: 'collections',
    seed: {
      allergens: ['milk'],
      collections: {
        'Meriendas para llevar al colegio': EARLIER_SCANS.slice(0, 2),
        Cenas: [],
      },
    },
    async visitStates({ phone, page, t, inspectState }) {
      await phone.scanBarcode(SAMPLE_BARCODES.nutella);
      await pressButton(page, t('collections.add'));
      await page.getByRole('checkbox', { name: 'Meriendas' }).click();
      await inspectState('picker', t('collections.create'));
      await pressButton(page, t('common.close'));
      await pressButton(page, t('common.back'));
      await openTab(page, t('collections.title'));
      await inspectState('grid', 'Cenas');
      await pressButton(page, /^Meriendas/);
      await pressButton(page, t('collections.removeItem', { name: 'Food 0' }));
      await inspectState('detail', t('collections.itemRemoved'));
      await pressButton(page, t('common.delete'));
      await inspectState('delete', t('collections.deleteMessage'));
    },
  },
];
