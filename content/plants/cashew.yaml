botanical: Anacardium occidentale
family: Anacardiaceae
group: nut
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 14
soilPh: [5.0, 6.5]
spacingCm: 800
weeks:
  plantOut: [4, 14]
problems: [anthracnose, powdery-mildew, stem-borers, thrips]
text:
  en:
    name: Cashew
    synonyms: [Cashew nut, Cashew apple]
    care: It needs a dry season for flowering; let the apples fall, twist off the nuts and sun-dry them. Never bite or crack a raw shell, whose oil blisters the skin.
    sowing: Plant grafted dwarf trees as the rains start, or sow nuts that sink in water straight into their final place.
    soil: Poor, acid coastal sand will do, if deep and never flooded.
    toxic: The caustic oil in raw shells burns the mouth and gut, and fermenting windfall apples can intoxicate cattle.
  es:
    name: Marañón
    synonyms: [Anacardo, Cajú, Merey, Cajuil]
    care: Necesita una estación seca para florecer; deja caer el fruto, separa la nuez y sécala al sol. Nunca muerdas ni partas la cáscara cruda, cuyo aceite levanta ampollas.
    sowing: Planta injertos enanos al empezar las lluvias, o siembra en el sitio nueces que se hundan en agua.
    soil: Le vale arena costera pobre y ácida, si es honda y no se inunda.
    toxic: El aceite cáustico de la cáscara cruda quema boca e intestino, y los frutos caídos fermentados pueden embriagar al ganado vacuno.
  fr:
    name: Anacardier
    synonyms: [Noix de cajou, Pommier-cajou]
    care: Il lui faut une saison sèche pour fleurir ; laissez tomber les pommes, détachez les noix et séchez-les au soleil. Ne mordez ni ne cassez jamais une coque crue, dont l'huile brûle la peau.
    sowing: Plantez des nains greffés aux premières pluies, ou semez en place des noix qui coulent dans l'eau.
    soil: Un sable côtier pauvre et acide suffit, s'il est profond et jamais inondé.
    toxic: L'huile caustique des coques crues brûle bouche et intestin, et les pommes tombées qui fermentent peuvent enivrer les bovins.
  de:
    name: Cashew
    synonyms: [Kaschu, Cashewbaum]
    care: Zur Blüte ist eine Trockenzeit nötig; die Äpfel fallen lassen, die Nüsse abdrehen und in der Sonne trocknen. Rohe Schalen nie aufbeißen oder knacken, denn ihr Öl verätzt die Haut.
    sowing: Veredelte Zwergformen zu Beginn der Regenzeit pflanzen oder Nüsse, die im Wasser sinken, direkt säen.
    soil: Armer, saurer Küstensand genügt, wenn er tief ist und nie überflutet wird.
    toxic: Das ätzende Öl roher Schalen verletzt Maul und Darm, und gärende Fallfrüchte können Rinder berauschen.
  pt:
    name: Cajueiro
    synonyms: [Caju, Castanha-de-caju]
    care: Precisa de estação seca para florir; deixe o caju cair, destaque a castanha e seque ao sol. Nunca morda nem quebre a casca crua, cujo óleo queima a pele.
    sowing: Plante mudas de anão enxertado no início das chuvas, ou semeie no local castanhas que afundem na água.
    soil: Areia litorânea pobre e ácida serve, se for funda e nunca alagar.
    toxic: O óleo cáustico da casca crua queima boca e intestino, e cajus caídos em fermentação podem embriagar os bovinos.
  it:
    name: Anacardio
    synonyms: [Anacardo, Acagiù]
    care: Per fiorire vuole una stagione secca; lascia cadere i frutti, stacca le noci e asciugale al sole. Non mordere né rompere mai il guscio crudo, il cui olio ustiona la pelle.
    sowing: Pianta innesti nani alle prime piogge, oppure semina a dimora le noci che affondano in acqua.
    soil: Basta sabbia costiera povera e acida, se profonda e mai allagata.
    toxic: L'olio caustico dei gusci crudi brucia bocca e intestino, e i frutti caduti in fermentazione possono ubriacare i bovini.
  tr:
    name: Kaju
    synonyms: [Kaju fıstığı, Maun cevizi]
    care: Çiçeklenmek için kurak mevsim ister; meyvelerin düşmesini bekleyin, fıstığı burup ayırın ve güneşte kurutun. Yağı deriyi yaktığından çiğ kabuğu asla ısırmayın, kırmayın.
    sowing: Aşılı bodur fidanları yağmurlar başlarken dikin ya da suda batan tohumları doğrudan yerine ekin.
    soil: Derinse ve su basmıyorsa zayıf, asitli kıyı kumu bile yeter.
    toxic: Çiğ kabuğun yakıcı yağı ağzı ve bağırsağı yakar; yerde mayalanan meyveler sığırları sarhoş edebilir.
  ar:
    name: الكاجو
    synonyms: [كاشو, بلاذر غربي]
    care: يحتاج إلى موسم جاف ليزهر، فدع الثمار تسقط وافصل الجوزة وجففها في الشمس. لا تعضّ القشرة النيئة ولا تكسرها، فزيتها يحرق الجلد.
    sowing: اغرس شتلات قزمة مطعّمة مع أول الأمطار، أو ازرع في المكان الدائم بذورًا تغوص في الماء.
    soil: يكفيه رمل ساحلي فقير حمضي إن كان عميقًا لا تغمره المياه.
    toxic: زيت القشور النيئة الكاوي يحرق الفم والأمعاء، والثمار المتساقطة المتخمرة قد تُسكر الأبقار.
