import type { ReactNode } from 'react';
import { Avatar } from '../../components/Avatar';
import { usePersonResolver } from './usePersonResolver';

interface PersonAvatarProps {
  personId: string;
  size?: number;
}

export function PersonAvatar({ personId, size }: PersonAvatarProps): ReactNode {
  const resolvePerson = usePersonResolver();
  return <Avatar person={resolvePerson(personId)} size={size} />;
}
