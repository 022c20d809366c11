export const TermsGate: () => null = () => null;
