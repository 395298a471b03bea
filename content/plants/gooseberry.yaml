botanical: Ribes uva-crispa
family: Grossulariaceae
group: fruit
life: perennial
part: fruit
sun: partial
frost: hardy
waterEveryDays: 7
soilPh: [6.0, 7.0]
spacingCm: 130
weeks:
  plantOut: [-8, -2]
autumnWeeks: [-2, 6]
problems: [powdery-mildew, sawflies, leaf-spot, birds]
text:
  en:
    name: Gooseberry
    synonyms: [Goosegog]
    care: Prune to an open goblet for air and painless picking, and check the centre for sawfly larvae from spring. Take every other berry green for cooking and let the rest sweeten.
    sowing: Plant a mildew-resistant bush on a short leg while dormant. Low branches pegged to the ground root within a year.
    soil: Moisture-holding and cool; hot, dry sand and excess nitrogen both encourage mildew.
  es:
    name: Grosellero espinoso
    synonyms: [Uva espina, Uva crespa, Grosella espinosa]
    care: Poda en vaso abierto para airear y cosechar sin pincharte, y busca larvas en el centro desde la primavera. Recoge en verde la mitad para cocinar y deja endulzar el resto.
    sowing: Planta en reposo una variedad resistente al oídio, con tronco corto. Las ramas bajas acodadas enraízan en un año.
    soil: Fresco y que retenga agua; la arena seca y el exceso de nitrógeno favorecen el oídio.
  fr:
    name: Groseillier à maquereau
    synonyms: [Groseille à maquereau, Groseillier épineux]
    care: Taillez en gobelet pour aérer et cueillir sans vous piquer, et guettez les tenthrèdes au centre dès le printemps. Prélevez une baie verte sur deux pour la cuisine et laissez mûrir les autres.
    sowing: Plantez au repos une variété résistante à l'oïdium, sur courte tige. Les branches basses se marcottent en un an.
    soil: Frais et retenant l'eau ; sable sec et excès d'azote favorisent l'oïdium.
  de:
    name: Stachelbeere
    synonyms: [Agrasel, Chrosle]
    care: Luftig schneiden, was auch das Pflücken erleichtert, und ab dem Frühjahr innen nach Blattwespenlarven suchen. Jede zweite Beere grün zum Kochen ernten und den Rest süß werden lassen.
    sowing: Eine mehltaufeste Sorte in der Ruhezeit pflanzen. Am Boden festgesteckte Zweige bewurzeln binnen eines Jahres.
    soil: Kühl und wasserhaltend; heißer Sand und zu viel Stickstoff fördern den Mehltau.
  pt:
    name: Groselheira-espinhosa
    synonyms: [Uva-espim, Uva-crispa, Groselha-verde]
    care: Pode em taça aberta para arejar e colher sem se espetar, e procure larvas no centro desde a primavera. Colha metade ainda verde para cozinhar e deixe o resto adoçar.
    sowing: Plante na dormência uma variedade resistente ao oídio, com tronco curto. Ramos baixos presos ao chão enraízam em um ano.
    soil: Fresco e que retenha água; areia seca e nitrogênio demais favorecem o oídio.
  it:
    name: Uva spina
    synonyms: [Ribes spinoso]
    care: Pota a vaso aperto per arieggiare e raccogliere senza pungerti, e dalla primavera cerca le tentredini al centro. Cogli verde una bacca su due per cucinarla e lascia addolcire le altre.
    sowing: Pianta a riposo una varietà resistente all'oidio, su fusto corto. I rami bassi propagginati radicano in un anno.
    soil: Fresco e capace di trattenere acqua; sabbia secca e troppo azoto favoriscono l'oidio.
  tr:
    name: Bektaşi üzümü
    synonyms: [Dikenli frenk üzümü]
    care: Havalansın ve dikeni batmadan toplansın diye ortasını açın, ilkbahardan itibaren içinde testereli arı larvası arayın. Tanelerin yarısını yemeklik olarak yeşilken alın, kalanı tatlansın.
    sowing: Küllemeye dayanıklı, kısa gövdeli bir fidanı uykudayken dikin. Yere tutturulan alçak dallar bir yılda köklenir.
    soil: Serin ve su tutan toprak; kızgın kum ve fazla azot küllemeyi artırır.
  ar:
    name: الكشمش الشائك
    synonyms: [عنب الثعلب الأوروبي]
    care: قلّمه كأسًا مفتوحة للتهوية ولقطف بلا وخز، وفتّش قلبه عن يرقات الدبابير المنشارية منذ الربيع. اقطف نصف الثمار خضراء للطبخ ودع الباقي يحلو.
    sowing: اغرس في السكون صنفًا مقاومًا للبياض على ساق قصيرة. الأفرع المنخفضة المرقّدة تتجذر خلال عام.
    soil: باردة حافظة للرطوبة، فالرمل الجاف وفرط الآزوت يشجعان البياض الدقيقي.
