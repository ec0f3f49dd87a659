/** A text button or link in the color of its Banner. */
export default function BannerAction({ as: Component = 'button', ...props }) {
  return (
    <Component
      type={Component === 'button' ? 'button' : undefined}
      className="rounded py-0.5 font-bold underline-offset-4 hover:underline"
      {...props}
    />
  );
}
