export function Toggle({ label, value, onChange }) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

/** `options` maps each label to its value. */
export function Select({ label, options, value, onChange }) {
  const labels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        aria-label={label}
        value={labels.find((name) => options[name] === value) ?? ''}
        onChange={(event) => onChange(options[event.target.value])}
      >
        {labels.map((name) => (
          <option key={name}>{name}</option>
        ))}
      </select>
    </label>
  );
}
