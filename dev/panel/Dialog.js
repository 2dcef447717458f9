const openAsModal = (element) => element?.showModal();

export function Dialog({ title, message, draft, buttons, resolve }) {
  return (
    <dialog ref={openAsModal} aria-label={title} onCancel={() => resolve(null)}>
      <h2>{title}</h2>
      {message && <p>{message}</p>}
      {draft && <Draft {...draft} />}
      <footer>
        {buttons.map((label) => (
          <button key={label} onClick={() => resolve(label)}>
            {label}
          </button>
        ))}
      </footer>
    </dialog>
  );
}

function Draft({ recipients, subject, body, pdfUri, fileName }) {
  return (
    <>
      <p className="remark">On a phone, another app opens with this. The preview sends nothing.</p>
      {recipients && <p>To: {recipients.join(', ')}</p>}
      {subject && <p>Subject: {subject}</p>}
      <a href={pdfUri} target="_blank" rel="noreferrer">
        {fileName}
      </a>
      {body && <pre>{body}</pre>}
    </>
  );
}
