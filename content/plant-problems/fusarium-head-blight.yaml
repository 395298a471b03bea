kind: disease
text:
  en:
    name: Fusarium head blight
    signs: Parts of the ear bleach early, with a pink tinge and chalky, shrivelled grain.
    remedy: Avoid sowing wheat after maize, bury the stubble and choose tolerant varieties. Have suspect grain tested for toxins before eating or feeding it.
  es:
    name: Fusariosis de la espiga
    signs: Parte de la espiga blanquea antes de tiempo, con tinte rosado y grano yesoso y arrugado.
    remedy: Evita el trigo tras maíz, entierra el rastrojo y elige variedades tolerantes. Haz analizar las toxinas del grano sospechoso antes de comerlo o darlo al ganado.
  fr:
    name: Fusariose de l’épi
    signs: Des épillets blanchissent trop tôt, teintés de rose, avec un grain crayeux et ridé.
    remedy: Évitez le blé après maïs, enfouissez les chaumes et choisissez des variétés tolérantes. Faites doser les toxines d’un grain suspect avant de le manger ou de le distribuer.
  de:
    name: Ährenfusariose
    signs: Teile der Ähre bleichen vorzeitig aus, mit rosa Anflug und kreidigem Kümmerkorn.
    remedy: Weizen nicht nach Mais säen, Stoppeln einarbeiten und tolerante Sorten wählen. Verdächtiges Korn vor Verzehr oder Verfütterung auf Pilzgifte prüfen lassen.
  pt:
    name: Giberela
    signs: Parte da espiga branqueia cedo, com tom rosado e grãos chochos e esbranquiçados.
    remedy: Evite trigo depois de milho, enterre a resteva e escolha variedades tolerantes. Analise as toxinas do grão suspeito antes de comer ou dar aos animais.
  it:
    name: Fusariosi della spiga
    signs: Parti della spiga sbiancano in anticipo, con sfumature rosa e chicchi gessosi e striminziti.
    remedy: Evita il frumento dopo il mais, interra le stoppie e scegli varietà tolleranti. Fai analizzare le tossine della granella sospetta prima di mangiarla o darla agli animali.
  tr:
    name: Başak yanıklığı
    signs: Başağın bir kısmı erkenden ağarır, pembemsi olur; taneler tebeşirimsi ve buruşuktur.
    remedy: Mısırın ardına buğday ekmeyin, anızı gömün, toleranslı çeşit seçin. Şüpheli taneyi yemeden veya yedirmeden önce toksin tahlili yaptırın.
  ar:
    name: لفحة السنابل الفيوزاريومية
    signs: تبيضّ أجزاء من السنبلة مبكرًا بمسحة وردية، وتكون الحبوب طباشيرية ضامرة.
    remedy: تجنّب القمح بعد الذرة واطمر بقايا الحصاد واختر أصنافًا متحملة. افحص سموم الحبوب المشتبه بها قبل أكلها أو علفها.
