kind: disease
text:
  en:
    name: Black rot
    signs: Brassicas show yellow V-shaped leaf edges with black veins; on grapes and apples a different disease of this name blackens and shrivels the fruit.
    remedy: For brassicas, use tested seed, avoid sprinklers and rotate for three years. On vines and trees, remove shrivelled fruit and diseased wood.
  es:
    name: Podredumbre negra
    signs: Las coles muestran uves amarillas con nervios negros en el borde; en vid y manzano, otro mal de igual nombre ennegrece y momifica el fruto.
    remedy: En coles, usa semilla certificada, evita la aspersión y rota tres años. En parras y árboles, retira frutos momificados y madera enferma.
  fr:
    name: Pourriture noire
    signs: Les choux ont des V jaunes à nervures noires au bord des feuilles ; sur vigne et pommier, une autre maladie de ce nom noircit et momifie les fruits.
    remedy: Pour les choux, semez des graines contrôlées, évitez l’aspersion et attendez trois ans. Sur vigne et arbres, ôtez momies et bois malade.
  de:
    name: Schwarzfäule
    signs: Kohl zeigt gelbe Keile mit schwarzen Adern am Blattrand; an Reben und Äpfeln lässt eine gleichnamige Krankheit die Früchte schwarz eintrocknen.
    remedy: Bei Kohl geprüftes Saatgut nehmen, nicht beregnen und drei Jahre pausieren. An Reben und Bäumen Fruchtmumien und krankes Holz entfernen.
  pt:
    name: Podridão-negra
    signs: Couves mostram um V amarelo com nervuras pretas na borda; em uva e maçã, outra doença de mesmo nome escurece e mumifica o fruto.
    remedy: Nas couves, use semente certificada, evite aspersão e faça rotação de três anos. Em videiras e árvores, retire frutos mumificados e lenho doente.
  it:
    name: Marciume nero
    signs: I cavoli mostrano V gialle con nervature nere sul margine; su vite e melo un’altra malattia omonima annerisce e mummifica i frutti.
    remedy: Per i cavoli usa seme controllato, evita l’aspersione e ruota per tre anni. Su viti e alberi togli mummie e legno malato.
  tr:
    name: Siyah çürüklük
    signs: Lahanagillerde yaprak kenarında siyah damarlı sarı V lekeleri olur; asma ve elmada aynı adlı başka bir hastalık meyveyi karartıp büzer.
    remedy: Lahanada sertifikalı tohum kullanın, yağmurlamadan kaçının, üç yıl ara verin. Asma ve ağaçta mumya meyveleri ve hasta dalları alın.
  ar:
    name: العفن الأسود
    signs: تظهر على حواف أوراق الكرنبيات مثلثات صفراء سوداء العروق، وفي العنب والتفاح مرض آخر بالاسم نفسه يسوّد الثمار ويجعّدها.
    remedy: للكرنبيات استعمل بذورًا معتمدة وتجنّب الرش واتبع دورة ثلاثية. وفي الكروم والأشجار أزل الثمار المحنطة والخشب المريض.
