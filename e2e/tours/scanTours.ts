import { PROVIDER_OUTAGE } from '../../dev/productServer/protocol';
import {
  SAMPLE_BARCODES,
  type SampleName,
  UNKNOWN_BARCODE,
} from '../../dev/samples/sampleBarcodes';
import { fillField, pressButton } from '../support/userActions';
import type { Tour } from './tour';

const PRODUCT_SAMPLES: SampleName[] = [
  'tracesOnly',
  'estimatedNova',
  'noIngredientList',
  'unreadableLanguage',
  'shampoo',
];

export const SCAN_TOURS: Tour[] = [
  {
    name: 'onboarding',
    async visitStates({ page, t, inspectState }) {
      const steps = [
        ['verdict', t('common.next')],
        ['alerts', t('common.next')],
        ['more', t('common.next')],
        ['disclaimer', t('onboarding.disclaimer.accept')],
        ['allergens', t('common.skip')],
        ['camera', t('common.continue')],
        ['account', t('signIn.skip')],
      ] as const;
      for (const [step, buttonName] of steps) {
        await inspectState(step, t(`onboarding.${step}.title`));
        await pressButton(page, buttonName);
      }
      await inspectState('scan', t('scan.hint'));
    },
  },
  {
    name: 'scan',
    seed: {},
    phoneState: { cameraState: 'denied' },
    async visitStates({ phone, page, t, inspectState }) {
      await fillField(page, t('scan.barcodeNumber'), '3017620422004');
      await pressButton(page, t('scan.lookUp'));
      await inspectState('denied', t('scan.error.check_digit'));

      await page.getByRole('radio', { name: t('scan.mode.search') }).click();
      await page.getByRole('searchbox').fill('peanut');
      await pressButton(page, t('search.submit'));
      await inspectState('results', 'Peanut Butter Spread');
      await phone.setProviderFaults(PROVIDER_OUTAGE);
      await pressButton(page, t('search.submit'));
      await inspectState('search down', t('search.unavailable'));

      await phone.setCameraState('absent');
      await page.getByRole('radio', { name: t('scan.mode.camera') }).click();
      await inspectState('absent', t('camera.unavailable'));
    },
  },
  {
    name: 'lookup',
    seed: {},
    async visitStates({ phone, page, t, inspectState }) {
      await phone.setProviderFaults({ food: 'timeout' });
      await phone.scanBarcode(SAMPLE_BARCODES.cola);
      await inspectState(
        'loading',
        t('lookup.loading', { code: SAMPLE_BARCODES.cola }),
      );
      await pressButton(page, t('common.back'));

      await phone.setProviderFaults(PROVIDER_OUTAGE);
      await phone.scanBarcode(UNKNOWN_BARCODE);
      await inspectState('failed', t('lookup.cause.provider'));
      await phone.setProviderFaults({});
      await pressButton(page, t('common.retry'));
      await inspectState('not found', t('lookup.notFound'));
      await pressButton(page, t('lookup.photograph'));
      await inspectState('paywall', t('paywall.terms'));
      await phone.setPurchaseOutcome('refused');
      await pressButton(page, t('paywall.startTrial'));
      await inspectState('refused', t('paywall.outcome.refused'));
    },
  },
  {
    name: 'product',
    seed: {
      allergens: ['milk', 'eggs'],
      diets: ['vegan'],
      members: { Leo: { allergens: ['nuts'] } },
    },
    phoneState: { isPremium: true },
    async visitStates({ phone, page, t, inspectState }) {
      for (const sampleName of PRODUCT_SAMPLES) {
        await phone.scanBarcode(SAMPLE_BARCODES[sampleName]);
        await inspectState(sampleName, t('disclaimer.short'));
        await pressButton(page, t('common.back'));
      }
      await phone.scanBarcode(SAMPLE_BARCODES.nutella);
      await inspectState('conflicts', t('disclaimer.short'));
      await pressButton(page, /^E322/);
      await inspectState('additive', t('additives.finding'));
      await pressButton(page, t('common.close'));
      await pressButton(page, t('product.enlargePhoto'));
      await inspectState('photo', 'Nutella');
    },
  },
  {
    name: 'comparison',
    seed: { allergens: ['milk'] },
    async visitStates({ phone, page, t, inspectState }) {
      await phone.scanBarcode(SAMPLE_BARCODES.nutella);
      await inspectState('first product', t('product.alternatives'));
      await pressButton(page, t('comparison.compare'));
      await inspectState('camera', t('scan.hint'));
      await page
        .getByRole('radio', { name: t('comparison.source.history') })
        .click();
      await inspectState('history', t('comparison.noHistory'));
      await page
        .getByRole('radio', { name: t('comparison.source.alternatives') })
        .click();
      await inspectState('alternatives', t('comparison.pickerTitle'));
      await page
        .getByRole('button', { name: /\/100$/ })
        .first()
        .click();
      await inspectState('table', t('criterion.alerts'));
    },
  },
];
