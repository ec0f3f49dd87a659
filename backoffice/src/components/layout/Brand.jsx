export default function Brand() {
  return (
    <div className="flex items-center gap-2.5">
      <img src={`${import.meta.env.BASE_URL}logo.svg`} alt="" className="size-10" />
      <p>
        <span className="block text-emphasis font-bold">Amberline</span>
        <span className="block text-overline uppercase text-accent">Dispatch</span>
      </p>
    </div>
  );
}
