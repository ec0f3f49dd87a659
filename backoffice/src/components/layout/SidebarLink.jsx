import { NavLink } from 'react-router';

import Icon from '../common/Icon';

export default function SidebarLink({ to, icon, label, count, countLabel }) {
  return (
    <NavLink
      to={to}
      className="flex h-11 items-center gap-2.5 whitespace-nowrap rounded-[14px] pl-3 pr-2 font-medium text-textSecondary hover:text-text aria-[current=page]:bg-surfaceRaised aria-[current=page]:text-accent xl:pr-3"
    >
      <Icon icon={icon} />
      {label}
      {count > 0 && (
        <span className="ml-auto min-w-[23px] rounded-full bg-accentTint px-1 text-center text-[12px] font-bold leading-[23px] text-accent">
          {count > 99 ? '99+' : count}
          <span className="sr-only"> {countLabel}</span>
        </span>
      )}
    </NavLink>
  );
}
