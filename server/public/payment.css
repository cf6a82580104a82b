.amount {
  font-size: 2.25rem;
  line-height: 1.2;
}

.qr-code {
  justify-self: center;
  border: 1px solid var(--outline-variant);
  border-radius: 16px;
}

/* One tap selects the whole code, since the page has no script to copy it. */
.pix-code {
  padding: 12px;
  border-radius: 8px;
  background: var(--surface-container);
  font-size: 0.8125rem;
  word-break: break-all;
  -webkit-user-select: all;
  user-select: all;
}
