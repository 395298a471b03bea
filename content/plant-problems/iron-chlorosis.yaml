kind: disorder
text:
  en:
    name: Iron chlorosis
    signs: The youngest leaves turn yellow between veins that stay green, usually on chalky or waterlogged soil.
    remedy: Improve drainage, mulch with compost, stop liming and water with rainwater. Chelated iron brings quick relief, but a lime-tolerant rootstock or variety is the lasting answer.
  es:
    name: Clorosis férrica
    signs: Las hojas más jóvenes amarillean entre nervios que siguen verdes, casi siempre en suelo calizo o encharcado.
    remedy: Mejora el drenaje, acolcha con compost, no encales y riega con agua de lluvia. El quelato de hierro alivia rápido, pero lo duradero es un patrón o variedad tolerante a la caliza.
  fr:
    name: Chlorose ferrique
    signs: Les plus jeunes feuilles jaunissent entre des nervures restées vertes, surtout en sol calcaire ou gorgé d'eau.
    remedy: Drainez, paillez au compost, cessez de chauler et arrosez à l'eau de pluie. Le fer chélaté soulage vite, mais seul un porte-greffe ou une variété tolérant le calcaire règle le problème.
  de:
    name: Eisenchlorose
    signs: Die jüngsten Blätter vergilben zwischen grün bleibenden Adern, meist auf kalkreichem oder staunassem Boden.
    remedy: Den Wasserabzug verbessern, mit Kompost mulchen, nicht kalken und mit Regenwasser gießen. Eisenchelat hilft schnell, auf Dauer aber nur eine kalkverträgliche Unterlage oder Sorte.
  pt:
    name: Clorose férrica
    signs: As folhas mais novas amarelam entre nervuras que continuam verdes, em geral em solo calcário ou encharcado.
    remedy: Melhore a drenagem, cubra com composto, suspenda a calagem e regue com água da chuva. O quelato de ferro alivia depressa, mas a solução duradoura é porta-enxerto ou variedade tolerante ao calcário.
  it:
    name: Clorosi ferrica
    signs: Le foglie più giovani ingialliscono tra nervature che restano verdi, di solito su terreno calcareo o asfittico.
    remedy: Migliorare il drenaggio, pacciamare con compost, non calcitare e usare acqua piovana. Il ferro chelato aiuta subito, ma il rimedio duraturo è un portinnesto o una varietà tollerante al calcare.
  tr:
    name: Demir klorozu
    signs: En genç yapraklar, damarları yeşil kalarak sararır; çoğunlukla kireçli ya da su tutan toprakta görülür.
    remedy: Drenajı düzeltin, kompost serin, kireç vermeyin, yağmur suyuyla sulayın. Şelatlı demir çabuk düzeltir; kalıcı çözüm kirece dayanıklı anaç ya da çeşittir.
  ar:
    name: اصفرار نقص الحديد
    signs: تصفرّ أحدث الأوراق وتبقى عروقها خضراء، وغالبًا في تربة كلسية أو غدقة.
    remedy: حسّن الصرف، وافرش الكمبوست، وأوقف الجير، واسق بماء المطر. الحديد المخلبي يسعف سريعًا، لكن الحل الدائم أصل أو صنف يتحمل الكلس.
