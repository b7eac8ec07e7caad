export { CodeInput } from './CodeInput';
export { FormError } from './FormError';
export { ProfilePreview } from './ProfilePreview';
export { StepIntro } from './StepIntro';
export { TermsNotice } from './TermsNotice';
export { WelcomeSlides } from './WelcomeSlides';
