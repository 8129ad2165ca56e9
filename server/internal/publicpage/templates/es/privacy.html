{{define "title"}}Política de privacidad{{end}}
{{define "summary"}}Nunca vendemos tus datos ni los usamos para publicidad.{{end}}
{{define "content"}}
<h2>Quién trata tus datos</h2>
<p>El responsable es {{.OperatorName}} ({{template "supportLink" .}}). Usamos tus datos para prestarte el servicio que pides y, por interés legítimo, para evitar abusos y corregir fallos. La app no incluye publicidad ni herramientas de analítica.</p>

<h2>Qué guardamos</h2>
<ul>
  <li><strong>Cuenta:</strong> correo, nombre público, foto, preferencias, sesiones y, si entras con Apple o Google, el vínculo con esa cuenta.</li>
  <li><strong>Colección:</strong> cartas, carpetas, importaciones, historial de valor y lista de seguimiento.</li>
  <li><strong>Actividad:</strong> anuncios y sus fotos, intercambios, mensajes, valoraciones, bloqueos, denuncias, lugares sugeridos y notificaciones.</li>
  <li><strong>Ubicación:</strong> tus zonas, redondeadas a cerca de 1&nbsp;km. Tu posición exacta al llegar a un encuentro se comprueba y no se guarda. De las fotos quitamos la ubicación.</li>
  <li><strong>Compras y avisos:</strong> el comprobante y el estado de tu suscripción, y el identificador de notificaciones del teléfono. Nunca vemos tu tarjeta.</li>
</ul>
<p>Tu correo, tus mensajes, tus fotos y los comprobantes se guardan cifrados. El cifrado no es de extremo a extremo: si alguien denuncia un mensaje, quien modera puede leerlo.</p>

<h2>Qué ven los demás</h2>
<p>Tu nombre público, foto, antigüedad, insignia Pro, valoraciones, número de intercambios y anuncios, con su ubicación aproximada. Las coincidencias pueden mostrar qué cartas de otra persona sigues; puedes desactivarlo en Ajustes. Nunca ven tu correo.</p>

<h2>Quién más interviene</h2>
<p>Nuestros proveedores de alojamiento y correo; Apple y Google, para el inicio de sesión, las compras, los mapas y las notificaciones; y Sentry, que recibe informes de fallos sin datos de tu cuenta. Tu teléfono descarga las imágenes de las cartas de sus proveedores, que ven tu dirección IP. Nosotros la usamos para limitar abusos y no la guardamos en la base de datos.</p>

<h2>Cuánto tiempo</h2>
<p>Conservamos tus datos mientras tengas cuenta, y las notificaciones, 90 días. Si la eliminas:</p>
{{template "deletionEffects"}}

<h2>Tus derechos</h2>
<p>En Ajustes puedes corregir y exportar tus datos o eliminar tu cuenta, que también puedes <a href="/delete-account?lang=es">eliminar desde la web</a>. Para oponerte a un tratamiento, limitarlo o consultar por un menor a tu cargo, escribe a {{template "supportLink" .}}. También puedes reclamar ante tu autoridad de protección de datos.</p>
{{end}}
