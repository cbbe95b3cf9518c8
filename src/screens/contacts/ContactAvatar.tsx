import type { ComponentProps } from "react";

import { Avatar } from "../../components/icons/Avatar";
import type { Contact } from "../../models/contact";
import { getNameInitials } from "../../models/initials";

interface ContactAvatarProps extends Pick<ComponentProps<typeof Avatar>, "size"> {
  contact: Contact;
}

export function ContactAvatar({ contact: { id, name }, size }: ContactAvatarProps) {
  return <Avatar id={id} initials={getNameInitials(name)} icon="person" size={size} />;
}
