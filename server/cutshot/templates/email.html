<div style="max-width: 480px; margin: 0 auto; padding: 24px; color: #111; font: 16px/1.45 system-ui, sans-serif">
  <p style="font-size: 22px; font-weight: 800">Cutshot</p>
  <h1 style="font-size: 22px">{{ email.subject }}</h1>
  <p style="white-space: pre-line">{{ email.body }}</p>
  <a href="{{ email.action_url }}" style="display: inline-block; padding: 14px 24px; border-radius: 14px; background: #fc0; color: #000; font-weight: 700; text-decoration: none">{{ email.action_label }}</a>
</div>
