import { Initials } from './Initials';

type Props = { name: string; size?: number };

export const Avatar = ({ name, size = 40 }: Props) => (
  <Initials name={name} size={size} cornerRadius={size / 2} />
);
