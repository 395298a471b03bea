kind: disease
text:
  en:
    name: Mosaic virus
    signs: Leaves are mottled light and dark green and puckered, and growth and fruit are stunted.
    remedy: There is no cure, so pull affected plants and wash hands and tools. Use resistant varieties and keep aphids and weeds down.
  es:
    name: Virus del mosaico
    signs: Las hojas se arrugan con un moteado verde claro y oscuro, y la planta y sus frutos quedan pequeños.
    remedy: No tiene cura; arranca las plantas afectadas y lava manos y herramientas. Usa variedades resistentes y controla pulgones y malas hierbas.
  fr:
    name: Virus de la mosaïque
    signs: Les feuilles se gaufrent, marbrées de vert clair et foncé, et plante et fruits restent chétifs.
    remedy: Faute de remède, arrachez les pieds atteints et lavez mains et outils. Adoptez des variétés résistantes et limitez pucerons et adventices.
  de:
    name: Mosaikvirus
    signs: Die Blätter sind hell- und dunkelgrün gescheckt und runzlig, Wuchs und Früchte bleiben klein.
    remedy: Heilung gibt es nicht, daher kranke Pflanzen ziehen und Hände und Werkzeug waschen. Resistente Sorten nutzen, Blattläuse und Unkraut kurzhalten.
  pt:
    name: Vírus do mosaico
    signs: As folhas enrugam, mosqueadas de verde claro e escuro, e planta e frutos ficam pequenos.
    remedy: Não há cura; arranque as plantas afetadas e lave mãos e ferramentas. Use variedades resistentes e controle pulgões e mato.
  it:
    name: Virus del mosaico
    signs: Le foglie sono bollose e screziate di verde chiaro e scuro, e pianta e frutti restano piccoli.
    remedy: Non c’è cura; estirpa le piante colpite e lava mani e attrezzi. Usa varietà resistenti e contieni afidi e infestanti.
  tr:
    name: Mozaik virüsü
    signs: Yapraklar açık ve koyu yeşil alacalanıp buruşur; bitki ve meyve küçük kalır.
    remedy: Çaresi yoktur; hasta bitkiyi söküp ellerinizi ve aletleri yıkayın. Dayanıklı çeşit kullanın, yaprak biti ve yabancı otu azaltın.
  ar:
    name: فيروس الموزاييك
    signs: تتبرقش الأوراق بأخضر فاتح وداكن وتتجعد، ويتقزم النبات وثماره.
    remedy: لا علاج له، فاقلع المصاب واغسل يديك وأدواتك. استعمل أصنافًا مقاومة وكافح المنّ والأعشاب.
