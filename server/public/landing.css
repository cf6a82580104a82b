.hero {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  align-items: center;
  gap: 40px;
  padding-bottom: 48px;
}

.hero-text {
  display: grid;
  justify-items: start;
  gap: 20px;
}

.hero h1 {
  font-size: clamp(2.125rem, 5vw, 3.25rem);
  line-height: 1.12;
}

.hero-text p {
  font-size: 1.125rem;
}

.phone {
  display: grid;
  gap: 10px;
  width: min(100%, 320px);
  margin-inline: auto;
  padding: 24px 12px;
  border: 8px solid var(--primary);
  border-radius: 40px;
}

.phone .card {
  gap: 6px;
  padding: 16px;
}

.phone-title {
  padding-inline: 8px;
  font-size: 1.25rem;
}

.phone-amount {
  font-size: 2.125rem;
  line-height: 1;
}

.phone-progress {
  height: 8px;
  border-radius: 4px;
  background: linear-gradient(to right, var(--primary) 35%, var(--surface-container) 35%);
}

.phone g:not(:last-child) {
  opacity: 0.55;
}

.income-bar {
  fill: var(--primary);
}

.expense-bar {
  fill: #ce7437;
}

.features {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 300px), 1fr));
  gap: 12px;
}

.features .card {
  gap: 8px;
}

.article {
  width: min(100%, 720px);
  margin-inline: auto;
  gap: 8px;
}

.article h2 {
  margin-top: 16px;
}
