export { AccountQueryState } from './components/AccountQueryState';
export { EmailField, PasswordField } from './components/credentialFields';
export { RequestError, RequestForm } from './components/RequestForm';
export { SessionExpiredBanner } from './components/SessionExpiredBanner';
export { openTeam, signOut } from './data/sessionRequests';
export {
  emailRule,
  newPasswordRule,
  normalizeEmail,
  optionalEmailRule,
  passwordRule,
} from './domain/validation';
export * from './hooks/useAccount';
export { useTokenRenewal } from './hooks/useTokenRenewal';
export { authRoutes } from './routes';
export { SignInScreen } from './screens/SignInScreen';
