/** Text that only the fake billing, the sample world and the development routes hold. */
export const DEVELOPMENT_TRACES = [
  '/dev/outbox',
  '/dev/clock',
  '/dev/receipts',
  'Test payment',
  'sample.example.com',
  'Sample developer',
];
