/** `path` comes from @mdi/js. */
export function Icon({path, size = 18, className}) {
  return (
    <svg
      aria-hidden
      className={className}
      width={size}
      height={size}
      viewBox="0 0 24 24">
      <path d={path} fill="currentColor" />
    </svg>
  );
}
