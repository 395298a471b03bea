kind: disease
text:
  en:
    name: Onion white rot
    signs: Onions and garlic yellow and pull up easily, their bases furred white and dotted with black specks.
    remedy: Bin the bulbs and avoid carrying that soil elsewhere on boots or tools. It survives for decades, so grow alliums from clean stock in another bed.
  es:
    name: Podredumbre blanca de la cebolla
    signs: Cebollas y ajos amarillean y salen sin esfuerzo, con la base cubierta de moho blanco y puntitos negros.
    remedy: Tira los bulbos y no lleves esa tierra en botas ni herramientas. Sobrevive décadas; planta material sano en otro bancal.
  fr:
    name: Pourriture blanche de l’oignon
    signs: Oignons et ail jaunissent et s’arrachent seuls, la base feutrée de blanc et piquée de points noirs.
    remedy: Jetez les bulbes et ne transportez pas cette terre sur bottes ou outils. Elle survit des décennies ; replantez du matériel sain ailleurs.
  de:
    name: Mehlkrankheit der Zwiebel
    signs: Zwiebeln und Knoblauch vergilben und sitzen locker, der Zwiebelboden ist weiß verpilzt und schwarz gepunktet.
    remedy: Befallene Zwiebeln in den Müll geben und die Erde nicht mit Stiefeln oder Geräten verschleppen. Der Pilz überlebt Jahrzehnte, daher gesundes Pflanzgut in ein anderes Beet setzen.
  pt:
    name: Podridão-branca da cebola
    signs: Cebolas e alhos amarelam e saem fácil, com a base coberta de mofo branco e pontinhos pretos.
    remedy: Descarte os bulbos e não leve essa terra em botas ou ferramentas. O fungo sobrevive décadas; plante material sadio em outro canteiro.
  it:
    name: Marciume bianco della cipolla
    signs: Cipolle e aglio ingialliscono e si sfilano facilmente, con la base coperta di muffa bianca e puntini neri.
    remedy: Getta i bulbi e non spostare quella terra con stivali o attrezzi. Sopravvive decenni; pianta materiale sano in un’altra aiuola.
  tr:
    name: Soğan beyaz çürüklüğü
    signs: Soğan ve sarımsak sararır, kolayca sökülür; dipleri beyaz küflü ve siyah noktalıdır.
    remedy: Başları çöpe atın, o toprağı çizme ve aletle taşımayın. Mantar onlarca yıl yaşadığından temiz tohumluğu başka tavaya dikin.
  ar:
    name: العفن الأبيض في البصل
    signs: يصفرّ البصل والثوم ويسهل قلعهما، وعلى قاعدتهما زغب أبيض ونقاط سوداء.
    remedy: تخلص من الأبصال ولا تنقل تلك التربة بالأحذية أو الأدوات. يعيش الفطر عقودًا، فازرع تقاوي سليمة في حوض آخر.
