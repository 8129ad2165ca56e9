{{define "title"}}Términos de uso{{end}}
{{define "summary"}}Las reglas para coleccionar e intercambiar con confianza.{{end}}
{{define "content"}}
<h2>El servicio</h2>
<p>Trocarta es un servicio de {{.OperatorName}} para llevar tu colección y acordar intercambios en persona. Al usarlo aceptas estos términos. Debes ser mayor de edad, o acudir a los encuentros siempre con un adulto responsable.</p>

<h2>Intercambios</h2>
<p>Cada intercambio es un acuerdo entre dos personas. No procesamos sus pagos, no hacemos envíos ni comprobamos la autenticidad de las cartas. Revísalas antes de entregar nada. Las zonas seguras son lugares públicos que no vigilamos. Los precios son orientativos.</p>

<h2>Contenido y conducta prohibidos</h2>
<p>No toleramos el contenido ofensivo ni a los usuarios abusivos. Está prohibido:</p>
<ul>
  <li>Acosar, amenazar o discriminar a otras personas.</li>
  <li>Publicar contenido sexual, violento, de odio o ilegal, o cualquiera que explote o ponga en peligro a menores.</li>
  <li>Ofrecer cartas falsificadas o robadas, o describirlas de forma engañosa.</li>
  <li>Estafar, enviar spam, suplantar a alguien o manipular las valoraciones.</li>
  <li>Publicar datos personales ajenos o material sobre el que no tienes derechos.</li>
  <li>Extraer datos de forma automatizada o interferir con el servicio.</li>
</ul>
<p>Puedes denunciar y bloquear desde la app. Revisamos las denuncias y podemos retirar contenido o suspender cuentas. Para recurrir una decisión, escribe a {{template "supportLink" .}}.</p>

<h2>Tu contenido</h2>
<p>Tus fotos y textos siguen siendo tuyos. Nos permites guardarlos y mostrarlos solo para prestar el servicio.</p>

<h2>Trocarta Pro</h2>
<p>App Store o Google Play cobra la suscripción, al precio que ves antes de comprar, y gestiona los reembolsos. Se renueva automáticamente, también al acabar la prueba gratuita, salvo que la canceles en la tienda al menos 24 horas antes. Eliminar tu cuenta no la cancela.</p>

<h2>Marcas</h2>
<p>Trocarta no está afiliada a los editores de los juegos ni cuenta con su respaldo. Los nombres e imágenes de las cartas pertenecen a sus titulares.</p>

<h2>Responsabilidad y cambios</h2>
<p>El servicio puede tener errores o interrupciones. En la medida en que la ley lo permite, no respondemos de los actos de otros usuarios. Nada de esto limita tus derechos como consumidor. Publicaremos aquí cualquier cambio, y puedes <a href="/delete-account?lang=es">eliminar tu cuenta</a> cuando quieras.</p>
{{end}}
