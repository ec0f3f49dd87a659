export default function RouteIllustration() {
  return (
    <svg
      aria-hidden="true"
      viewBox="0 0 800 900"
      preserveAspectRatio="xMidYMid slice"
      className="absolute size-full bg-mapGround"
    >
      <defs>
        <pattern id="street-grid" width="200" height="200" patternUnits="userSpaceOnUse">
          <path
            d="M50 0v200M100 0v200M150 0v200M0 50h200M0 100h200M0 150h200"
            className="stroke-mapStreet"
            strokeWidth="3"
          />
          <path d="M0 0h200v200H0z" className="fill-none stroke-mapAvenue" strokeWidth="7" />
        </pattern>
      </defs>
      <g transform="rotate(-12 400 450)" strokeLinejoin="round">
        <rect x="-400" y="-400" width="1600" height="1700" fill="url(#street-grid)" />
        <rect x="455" y="455" width="141" height="141" rx="8" className="fill-mapPark" />
        <rect x="105" y="205" width="91" height="140" rx="8" className="fill-mapPark" />
        <path
          d="M400 450V350h150V250h100"
          className="fill-none stroke-plannedRoute"
          strokeWidth="6"
        />
        <path d="M150 650h150V550h100V450" className="fill-none stroke-accent" strokeWidth="6" />
        <circle
          cx="150"
          cy="650"
          r="11"
          className="fill-background stroke-success"
          strokeWidth="6"
        />
        <rect x="639" y="239" width="22" height="22" rx="5" className="fill-accentLight" />
        <circle cx="400" cy="450" r="36" className="fill-accent/15" />
        <circle
          cx="400"
          cy="450"
          r="20"
          className="fill-accentLight stroke-background"
          strokeWidth="4"
        />
        <path d="m400 440 8 19-8-5-8 5z" className="fill-onAccent" />
      </g>
    </svg>
  );
}
