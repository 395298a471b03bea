botanical: Allium fistulosum
family: Amaryllidaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: hardy
waterEveryDays: 3
harvest:
  days: 65
  from: sowing
soilPh: [6.3, 7.3]
spacingCm: 3
depthCm: 1
weeks:
  sow: [-4, 14]
repeatEveryDays: 21
problems: [thrips, downy-mildew, rust, onion-fly]
text:
  en:
    name: Spring onion
    synonyms: [Scallion, Green onion, Welsh onion]
    care: Steady moisture keeps the stems mild and slim. Cut just above the roots instead of pulling, and the clump shoots again.
    sowing: Use fresh seed, a pinch to each station, and lift whole bunches without thinning.
    soil: Fine, fertile tilth; a deep window box will do.
    toxic: Fed in quantity, the tops make horses and cattle anaemic.
  es:
    name: Cebolleta
    synonyms: [Cebolla de verdeo, Cebolla larga]
    care: La humedad constante mantiene los tallos finos y suaves. Corta justo sobre la raíz en vez de arrancar y la mata rebrota.
    sowing: Usa semilla nueva, una pizca por golpe, y saca manojos enteros sin aclarar.
    soil: Fino y fértil; basta una jardinera honda.
    toxic: En cantidad, sus hojas producen anemia en caballos y vacas.
  fr:
    name: Ciboule
    synonyms: [Cébette, Oignon vert]
    care: Une fraîcheur constante garde les fûts fins et doux. Coupez au ras des racines au lieu d'arracher, et la touffe repart.
    sowing: Semez des graines récentes par pincées et récoltez des bottes entières sans éclaircir.
    soil: Fin et fertile ; une jardinière profonde suffit.
    toxic: En quantité, ses feuilles anémient chevaux et bovins.
  de:
    name: Frühlingszwiebel
    synonyms: [Lauchzwiebel, Winterheckenzwiebel]
    care: Gleichmäßige Feuchte hält die Schäfte schlank und mild. Knapp über der Wurzel schneiden statt ziehen, dann treibt der Horst neu.
    sowing: Frisches Saatgut prisenweise säen und ganze Büschel ohne Vereinzeln ernten.
    soil: Feinkrümelig und nahrhaft; ein tiefer Balkonkasten genügt.
    toxic: In Mengen verfüttert führt das Laub bei Pferden und Rindern zu Blutarmut.
  pt:
    name: Cebolinha
    synonyms: [Cebolinha-verde, Cebolinha-comum]
    care: A umidade constante mantém os talos finos e suaves. Corte logo acima da raiz em vez de arrancar, e a touceira rebrota.
    sowing: Use semente nova, uma pitada por cova, e colha maços inteiros sem desbastar.
    soil: Fino e fértil; uma jardineira funda basta.
    toxic: Em quantidade, as folhas deixam cavalos e bovinos anêmicos.
  it:
    name: Cipollotto
    synonyms: [Cipolletta, Cipolla d'inverno]
    care: L'umidità costante mantiene i gambi sottili e dolci. Taglia appena sopra le radici invece di estirpare e il cespo ricaccia.
    sowing: Usa seme fresco, un pizzico per postarella, e raccogli mazzi interi senza diradare.
    soil: Fine e fertile; basta una fioriera profonda.
    toxic: In quantità, le foglie rendono anemici cavalli e bovini.
  tr:
    name: Taze soğan
    synonyms: [Yeşil soğan]
    care: Düzenli nem sapları ince ve tatlı tutar. Sökmek yerine kökün hemen üstünden kesin, yeniden sürer.
    sowing: Taze tohumu ocaklara birer tutam ekin ve seyreltmeden demet hâlinde toplayın.
    soil: İnce işlenmiş, verimli toprak; derin bir saksı da yeter.
    toxic: Çok yedirilirse yaprakları at ve sığırlarda kansızlık yapar.
  ar:
    name: بصل أخضر
    synonyms: [بصل ربيعي]
    care: الرطوبة المنتظمة تُبقي السيقان رفيعة خفيفة الطعم. يُقص فوق الجذور مباشرة بدل قلعه فينمو من جديد.
    sowing: تُزرع رشة من بذور حديثة في كل جورة، وتُجنى حزمًا كاملة دون خف.
    soil: تربة ناعمة خصبة، ويكفيه أصيص عميق.
    toxic: أوراقه بكميات كبيرة تصيب الخيول والأبقار بفقر الدم.
