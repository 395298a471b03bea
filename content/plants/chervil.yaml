botanical: Anthriscus cerefolium
family: Apiaceae
group: herb
life: annual
part: leaf
sun: partial
frost: hardy
waterEveryDays: 2
harvest: { days: 55, from: sowing }
soilPh: [6.0, 7.0]
spacingCm: 15
depthCm: 0.5
weeks:
  sow: [-4, 4]
autumnWeeks: [-10, -6]
repeatEveryDays: 21
problems: [bolting, aphids, slugs, downy-mildew]
text:
  en:
    name: Chervil
    synonyms: [Garden chervil, French parsley]
    care: Grow it in the shade of taller crops, because heat sends it straight to flower. Snip the outer fronds just before use; under a cloche it keeps cropping through winter.
    sowing: Sow fresh seed where it is to stay, as it keeps barely a year and seedlings resent moving.
    soil: Cool and rich in leaf mould, never allowed to dry out.
  es:
    name: Perifollo
    synonyms: [Cerefolio]
    care: Cultívalo a la sombra de plantas más altas, porque el calor lo espiga enseguida. Corta las hojas exteriores justo antes de usarlas; bajo túnel produce todo el invierno.
    sowing: Siembra semilla fresca en su sitio definitivo, pues apenas dura un año y las plántulas no toleran el trasplante.
    soil: Fresco y rico en mantillo de hojas, sin que llegue a secarse.
  fr:
    name: Cerfeuil
    synonyms: [Cerfeuil commun]
    care: Cultivez-le à l'ombre de légumes plus hauts, car la chaleur le fait aussitôt monter. Coupez les feuilles du pourtour au dernier moment ; sous cloche, il donne tout l'hiver.
    sowing: Semez en place des graines fraîches, car elles vieillissent vite et les plantules supportent mal le repiquage.
    soil: Frais, riche en terreau de feuilles et jamais laissé à sec.
  de:
    name: Kerbel
    synonyms: [Gartenkerbel]
    care: Im Schatten höherer Kulturen ziehen, denn bei Hitze schießt er sofort. Die äußeren Blätter erst kurz vor Gebrauch schneiden; unter einer Haube liefert er den Winter hindurch.
    sowing: Frisches Saatgut direkt säen, da es kaum ein Jahr hält und die Sämlinge das Umsetzen übel nehmen.
    soil: Kühl, reich an Laubkompost und zu keiner Zeit ausgetrocknet.
  pt:
    name: Cerefólio
    synonyms: [Cerefolho]
    care: Cultive à sombra de plantas mais altas, pois o calor o faz florescer logo. Corte as folhas externas na hora de usar; sob túnel, produz o inverno todo.
    sowing: Use semente nova no local definitivo, pois ela mal dura um ano e as mudas não toleram transplante.
    soil: Fresco e rico em terra de folhas, sem nunca chegar a secar.
  it:
    name: Cerfoglio
    synonyms: [Cerfoglio comune]
    care: Coltivarlo all'ombra di ortaggi più alti, perché col caldo monta subito. Tagliare le foglie esterne al momento dell'uso; sotto tunnel produce per tutto l'inverno.
    sowing: Seminare a dimora seme fresco, poiché dura appena un anno e le piantine soffrono il trapianto.
    soil: Fresco, ricco di terriccio di foglie e mai lasciato asciugare.
  tr:
    name: Frenk maydanozu
    synonyms: [Servil]
    care: Sıcakta hemen çiçeğe kalktığı için boylu bitkilerin gölgesinde yetiştirin. Dış yaprakları kullanmadan az önce kesin; örtü altında kış boyu ürün verir.
    sowing: Taze tohumu doğrudan yerine ekin; tohum ancak bir yıl dayanır, fideler de şaşırtmayı sevmez.
    soil: Serin, yaprak çürüntüsü bol ve hiç kurumayan bir toprak ister.
  ar:
    name: سرفيل
    synonyms: [بقدونس إفرنجي]
    care: ازرعه في ظل محاصيل أطول، لأن الحر يدفعه إلى الإزهار فورًا. قص الأوراق الخارجية قبيل استعمالها، وتحت الغطاء يستمر إنتاجه طوال الشتاء.
    sowing: ازرع بذورًا حديثة في مكانها الدائم، فهي لا تكاد تدوم عامًا والبادرات لا تحتمل النقل.
    soil: باردة غنية بالأوراق المتحللة، ولا تُترك حتى تجف أبدًا.
