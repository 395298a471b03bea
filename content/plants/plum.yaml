botanical: Prunus domestica
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [5.5, 6.8]
spacingCm: 450
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [brown-rot, aphids, sawflies, canker, fruit-worms]
text:
  en:
    name: Plum
    synonyms: [Damson, Greengage, Prune plum]
    care: Prune only in dry summer weather, as winter cuts let in silver leaf. Thin heavy crops and prop laden limbs, for the brittle wood snaps under its own fruit.
    sowing: Plant a bare-root tree clear of frost hollows. Many varieties are self-fertile, but most gages want a partner.
    soil: Takes heavier clay than other stone fruit, provided water does not stand.
    toxic: Wilted leaves and cracked stones release cyanide, which can quickly kill cattle, sheep, goats and horses.
  es:
    name: Ciruelo
    synonyms: [Ciruela, Claudia]
    care: Poda solo con tiempo seco de verano, pues por los cortes de invierno entra el mal del plomo. Aclara y apuntala las ramas cargadas, que se desgajan con facilidad.
    sowing: Planta a raíz desnuda, fuera de hondonadas donde hiele. Muchas variedades son autofértiles, pero casi todas las claudias agradecen pareja.
    soil: Soporta más arcilla que otros frutales de hueso, si el agua no se estanca.
    toxic: Las hojas marchitas y los huesos partidos liberan cianuro, que puede matar rápidamente a vacas, ovejas, cabras y caballos.
  fr:
    name: Prunier
    synonyms: [Prune, Quetsche, Mirabelle, Reine-claude]
    care: Ne taillez que par temps sec en été, les plaies d'hiver ouvrant la voie au plomb. Éclaircissez et étayez les branches chargées, car le bois casse sous la récolte.
    sowing: Plantez à racines nues, hors des creux gélifs. Beaucoup de variétés sont autofertiles, mais les reines-claudes préfèrent un partenaire.
    soil: Supporte mieux l'argile que les autres fruits à noyau, sans eau stagnante.
    toxic: Feuilles flétries et noyaux brisés libèrent du cyanure, vite mortel pour bovins, moutons, chèvres et chevaux.
  de:
    name: Pflaume
    synonyms: [Zwetschge, Zwetschke, Mirabelle, Reneklode]
    care: Nur bei trockenem Sommerwetter schneiden, weil über Winterwunden der Bleiglanz eindringt. Starken Behang ausdünnen und schwere Äste stützen, denn das spröde Holz bricht leicht.
    sowing: Wurzelnackt und nicht in Frostsenken pflanzen. Viele Sorten sind selbstfruchtbar, die meisten Renekloden brauchen aber einen Partner.
    soil: Verträgt schwereren Ton als anderes Steinobst, solange kein Wasser steht.
    toxic: Welke Blätter und zerbissene Steine setzen Blausäure frei, die Rinder, Schafe, Ziegen und Pferde rasch töten kann.
  pt:
    name: Ameixeira
    synonyms: [Ameixa, Ameixoeira, Rainha-cláudia]
    care: Pode só em tempo seco de verão, pois o mal do chumbo entra pelos cortes de inverno. Raleie e escore os galhos carregados, que quebram com o peso.
    sowing: Plante de raiz nua, fora de baixadas com geada. Muitas variedades são autoférteis, mas as rainhas-cláudias preferem companhia.
    soil: Aguenta mais argila que outras frutíferas de caroço, desde que não empoce.
    toxic: Folhas murchas e caroços partidos liberam cianeto, capaz de matar depressa bovinos, ovinos, caprinos e cavalos.
  it:
    name: Susino
    synonyms: [Prugno, Susina, Prugna]
    care: Pota solo d'estate con tempo asciutto, perché dai tagli invernali entra il mal del piombo. Dirada e puntella le branche cariche, che si spezzano sotto il peso.
    sowing: Pianta a radice nuda, fuori dalle conche gelive. Molte varietà sono autofertili, ma le Regina Claudia gradiscono un compagno.
    soil: Tollera l'argilla più delle altre drupacee, purché l'acqua non ristagni.
    toxic: Foglie appassite e noccioli rotti liberano cianuro, che può uccidere in fretta bovini, pecore, capre e cavalli.
  tr:
    name: Erik
    synonyms: [Mürdüm eriği, Bardak eriği]
    care: Kış kesiklerinden gümüş yaprak hastalığı girdiği için yalnız kuru yaz günlerinde budayın. Bol yıllarda meyveyi seyreltip dallara destek verin, çünkü gevrek odunu yük altında kırılır.
    sowing: Açık köklü fidanı don çukurlarından uzağa dikin. Birçok çeşit kendine verimlidir, ama yeşil erikler çoğunlukla tozlayıcı ister.
    soil: Su göllenmedikçe ağır kile öteki sert çekirdeklilerden daha iyi dayanır.
    toxic: Solmuş yapraklar ve kırık çekirdekler sığır, koyun, keçi ve atı hızla öldürebilen siyanür açığa çıkarır.
  ar:
    name: البرقوق
    synonyms: [خوخ شامي, عوينة, بخارى, عنجاص]
    care: قلّم في جو صيفي جاف فقط، فمرض الورقة الفضية يدخل من جروح الشتاء. خفّ الحمل الغزير واسند الأفرع المثقلة لأن خشبها سريع الكسر.
    sowing: اغرسه عاري الجذور بعيدًا عن منخفضات الصقيع. كثير من أصنافه ذاتي التلقيح، لكن الخضراء تحتاج غالبًا إلى ملقِّح.
    soil: يتحمل الطين الثقيل أكثر من بقية اللوزيات ما لم يركد الماء.
    toxic: تطلق الأوراق الذابلة والنوى المكسور سيانيدًا قد يقتل الأبقار والأغنام والماعز والخيل سريعًا.
