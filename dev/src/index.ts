export { FakeStore } from './billing/fake.store';
export { MovableClock } from './clock/movable.clock';
export { TimeTravel } from './clock/time-travel';
export { FakeMailer, FakeSmsSender } from './outbox/fake.senders';
export { Outbox } from './outbox/outbox';
export { DevModule } from './routes/dev.module';
