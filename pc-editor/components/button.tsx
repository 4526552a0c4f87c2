import type { ComponentProps, ReactElement } from 'react';

import { Icon, type IconName } from './icon';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'plain';
  icon?: IconName;
  /** A key combination to show beside the text. It is not part of the accessible name. */
  shortcut?: string;
}

export function Button({
  variant = 'secondary',
  icon,
  shortcut,
  children,
  className = '',
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button type="button" className={`button button-${variant} ${className}`} {...buttonProps}>
      {icon && <Icon name={icon} />}
      {children}
      {shortcut && <kbd aria-hidden>{shortcut}</kbd>}
    </button>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'shortcut'> {
  label: string;
}

export function IconButton({
  label,
  className = '',
  ...buttonProps
}: IconButtonProps): ReactElement {
  return (
    <Button
      variant="plain"
      className={`icon-button ${className}`}
      aria-label={label}
      title={label}
      {...buttonProps}
    />
  );
}
