import type { Language } from '@/config/i18n';

import { AutosavedTextField, type AutosavedTextFieldProps } from './AutosavedTextField';

type Props = AutosavedTextFieldProps & { language: Language };

export function NotesField({ language: _language, ...props }: Props) {
  return <AutosavedTextField multiline {...props} />;
}
