import { showDialog } from '@/components/ui';
import { getLanguage } from '@/config/i18n';
import type { Billing } from '@/features/issuing';
import { api } from '@/services/api';

const texts = {
  fr: {
    title: 'Paiement de test',
    message: 'Aucune somme réelle n’est débitée. Choisissez le résultat.',
    approve: 'Accepter',
    fail: 'Faire échouer',
    cancel: 'Annuler',
  },
  en: {
    title: 'Test payment',
    message: 'No real money is charged. Choose the result.',
    approve: 'Approve',
    fail: 'Fail',
    cancel: 'Cancel',
  },
};

/** Asks which outcome to return, and approves through the development server's own route. */
export function createFakeBilling(): Billing {
  return {
    async startPayment(reportId, order) {
      const { title, message, approve, fail, cancel } = texts[getLanguage()];
      const outcome = await showDialog({
        title,
        message,
        choices: [
          { value: 'approved', label: approve, variant: 'primary' },
          { value: 'failed', label: fail, variant: 'danger' },
          { value: 'cancelled', label: cancel, variant: 'text' },
        ],
      });
      if (outcome === 'approved') await api.post(`/dev/reports/${reportId}/payment`, order);
      return outcome ?? 'cancelled';
    },
  };
}
