import { useState } from 'react';
import { View } from 'react-native';
import { IconButton } from './Button';
import type { IconName } from './Icon';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  hint?: string;
  icon?: IconName;
  danger?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface MenuProps {
  title: string;
  /** False entries are left out, so an item can be written `allowed && { … }`. */
  items: readonly (MenuItem | false)[];
}

/** Long enough for iOS to take the sheet down, before which it would refuse to show a picker or share sheet. */
const closingMs = 50;

export function MenuSheet({
  title,
  items,
  visible,
  onClose,
}: MenuProps & { visible: boolean; onClose: () => void }) {
  return (
    <Sheet title={title} visible={visible} onClose={onClose}>
      <View>
        {items
          .filter((item) => item !== false)
          .map(({ label, hint, onPress, ...row }) => (
            <Row
              key={label}
              title={label}
              subtitle={hint}
              trailing={null}
              onPress={() => {
                onClose();
                setTimeout(onPress, closingMs);
              }}
              {...row}
            />
          ))}
      </View>
    </Sheet>
  );
}

/** A "more" button with its sheet of actions. */
export function Menu({
  label,
  icon = 'ellipsis-horizontal',
  title = label,
  items,
}: Partial<MenuProps> & Pick<MenuProps, 'items'> & { label: string; icon?: IconName }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={icon} label={label} onPress={() => setOpen(true)} />
      <MenuSheet title={title} items={items} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}
