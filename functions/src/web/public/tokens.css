:root {
  color-scheme: light dark;
  --background: #f1f4f8;
  --surface: #ffffff;
  --surface-inset: #f1f4f8;
  --divider: #e2e8f0;
  --border: #cbd5e1;
  --foreground: #0f172a;
  --foreground-muted: #56657a;
  --primary: #0f172a;
  --on-primary: #ffffff;
  --accent: #0369a1;
  --accent-tint: #e0f2fe;
  --error: #b91c1c;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --header: #1e293b;
  --on-header: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #07090e;
    --surface: #0f172a;
    --surface-inset: #1e293b;
    --divider: #1e293b;
    --border: #334155;
    --foreground: #f8fafc;
    --foreground-muted: #94a3b8;
    --primary: #f8fafc;
    --on-primary: #0f172a;
    --accent: #7dd3fc;
    --accent-tint: #0c4a6e;
    --error: #f87171;
    --warning: #fbbf24;
    --warning-tint: #463214;
  }
}
