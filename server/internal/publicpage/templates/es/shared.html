{{define "languageLink"}}<a href="/{{.Name}}?lang=en" lang="en">English</a>{{end}}

{{define "navigation"}}
<a href="/terms?lang=es">Términos</a>
<a href="/privacy?lang=es">Privacidad</a>
<a href="/delete-account?lang=es">Eliminar cuenta</a>
{{end}}

{{define "deletionEffects"}}
<ul>
  <li><strong>Se elimina al instante:</strong> tu perfil, correo, zonas, colección, anuncios, fotos, mensajes, lista de seguimiento, notificaciones, bloqueos, denuncias, valoraciones recibidas y datos de compra. Tus intercambios abiertos se cancelan.</li>
  <li><strong>Se conserva sin tu nombre:</strong> el historial de cada intercambio, para la otra persona y mientras tenga cuenta; las estrellas que diste, sin tu comentario; y los lugares que sugeriste. Las copias de seguridad conservan los datos hasta que se sustituyen.</li>
  <li><strong>Tu suscripción Pro continúa:</strong> cancélala en App Store o Google Play para que no se te vuelva a cobrar.</li>
</ul>
{{end}}
