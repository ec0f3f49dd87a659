import { arrowBack } from 'ionicons/icons';
import { useLocation, useNavigate } from 'react-router';

import { useAttention } from '../../hooks/useAttention';
import IconButton from '../common/IconButton';

/** A page's header and full-height body. `backTo` is the fallback when there is no history. */
export default function Page({ title, badge, actions, backTo, children }) {
  const navigate = useNavigate();
  const { key, state } = useLocation();
  // A saved form is replaced by its trip's page, and the entry before it is often that same page.
  const hasPreviousPage = key !== 'default' && !state?.isSaved;
  const attentionCount = useAttention().data?.itemCount;
  const titlePrefix = attentionCount > 0 ? `(${attentionCount}) ` : '';

  return (
    <div className="flex h-full flex-col gap-4 px-5 py-[22px] xl:px-[26px]">
      <title>{`${titlePrefix}${title} · Amberline Dispatch`}</title>
      <header className="flex h-11 shrink-0 items-center gap-3">
        {backTo && (
          <IconButton
            icon={arrowBack}
            label="Back"
            className="size-11 border bg-surfaceRaised hover:bg-surfaceControl"
            onClick={() => navigate(hasPreviousPage ? -1 : backTo)}
          />
        )}
        <h1 className="truncate text-title">{title}</h1>
        {badge}
        <div className="ml-auto flex shrink-0 gap-2.5">{actions}</div>
      </header>
      {children}
    </div>
  );
}
