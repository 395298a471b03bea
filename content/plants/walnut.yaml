botanical: Juglans regia
family: Juglandaceae
group: nut
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [6.0, 7.2]
spacingCm: 1000
weeks:
  plantOut: [-6, -1]
autumnWeeks: [0, 5]
problems: [bacterial-blight, anthracnose, codling-moth, fruit-flies, root-rot]
text:
  en:
    name: Walnut
    synonyms: [English walnut, Persian walnut]
    care: Prune in late summer, never in spring, when the cuts bleed. Gather daily as the husks split and dry the nuts at once; keep vegetables away, as many sulk beneath it.
    sowing: Plant a young grafted tree in its final place, with room for the taproot. A second variety improves pollination.
    soil: Very deep, fertile loam with steady moisture and no high water table.
    toxic: Mouldy nuts and husks can cause tremors in dogs and livestock, and shavings of the related black walnut give horses laminitis.
  es:
    name: Nogal
    synonyms: [Nuez, Noguera, Nuez de Castilla]
    care: Poda a finales de verano, nunca en primavera, cuando los cortes lloran. Recoge a diario al abrirse el ruezno y seca enseguida; aleja la huerta, que medra mal bajo su copa.
    sowing: Planta un injerto joven en su sitio definitivo, con espacio para la raíz pivotante. Otra variedad mejora la polinización.
    soil: Franco, fértil y muy profundo, con humedad constante y sin capa freática alta.
    toxic: Nueces y cáscaras mohosas pueden causar temblores a perros y ganado, y la viruta del nogal negro provoca laminitis en caballos.
  fr:
    name: Noyer
    synonyms: [Noix, Noyer commun]
    care: Taillez en fin d'été, jamais au printemps, où les plaies pleurent. Ramassez chaque jour dès que le brou s'ouvre et séchez aussitôt ; éloignez le potager, qui végète sous son couvert.
    sowing: Plantez un jeune sujet greffé à sa place définitive, en logeant bien le pivot. Une seconde variété améliore la pollinisation.
    soil: Très profond, fertile et frais, sans nappe proche de la surface.
    toxic: Noix et brous moisis peuvent causer des tremblements aux chiens et au bétail, et les copeaux de noyer noir une fourbure aux chevaux.
  de:
    name: Walnuss
    synonyms: [Nussbaum, Baumnuss]
    care: Im Spätsommer schneiden, nie im Frühjahr, wenn die Wunden bluten. Täglich auflesen, sobald die Hüllen platzen, und sofort trocknen; Gemüse kümmert unter der Krone.
    sowing: Eine junge Veredelung gleich an den endgültigen Platz setzen, mit Raum für die Pfahlwurzel. Eine zweite Sorte verbessert die Bestäubung.
    soil: Sehr tiefgründiger, fruchtbarer, frischer Lehm ohne hohen Grundwasserstand.
    toxic: Schimmlige Nüsse und Hüllen können bei Hunden und Vieh Krämpfe auslösen, Späne der verwandten Schwarznuss bei Pferden Hufrehe.
  pt:
    name: Nogueira
    synonyms: [Noz, Nogueira-europeia]
    care: Pode no fim do verão, nunca na primavera, quando os cortes choram. Recolha diariamente ao abrir a casca verde e seque logo; afaste a horta, que definha sob a copa.
    sowing: Plante muda enxertada nova no lugar definitivo, com espaço para a raiz pivotante. Uma segunda variedade melhora a polinização.
    soil: Franco, fértil e muito profundo, com umidade regular e sem lençol freático alto.
    toxic: Nozes e cascas mofadas podem causar tremores em cães e no gado, e a serragem de nogueira-preta provoca laminite em cavalos.
  it:
    name: Noce
    synonyms: [Noce comune]
    care: Pota a fine estate, mai in primavera, quando i tagli piangono. Raccogli ogni giorno all'aprirsi del mallo e asciuga subito; tieni lontano l'orto, che stenta sotto la sua chioma.
    sowing: Pianta un giovane innesto nel posto definitivo, con spazio per il fittone. Una seconda varietà migliora l'impollinazione.
    soil: Molto profondo, fertile e fresco, senza falda vicina alla superficie.
    toxic: Noci e malli ammuffiti possono dare tremori a cani e bestiame, e i trucioli di noce nero causano laminite nei cavalli.
  tr:
    name: Ceviz
    synonyms: [Koz]
    care: Yaz sonunda budayın; ilkbaharda kesikler su akıtır. Yeşil kabuk çatladıkça her gün toplayıp hemen kurutun ve altında cılız kalan sebzeleri uzağa ekin.
    sowing: Genç aşılı fidanı kazık köküne yer açarak kalıcı yerine dikin. İkinci bir çeşit tozlaşmayı artırır.
    soil: Taban suyu yüksek olmayan, çok derin, verimli ve nemli tın.
    toxic: Küflü ceviz ve kabukları köpeklerde ve çiftlik hayvanlarında titreme, kara ceviz talaşı ise atlarda arpalama yapabilir.
  ar:
    name: الجوز
    synonyms: [عين الجمل, كركاع, قعقع, زوز]
    care: قلّم أواخر الصيف لا في الربيع حين تنزف الجروح. اجمع الثمار يوميًا مع انشقاق قشرتها وجففها فورًا، وأبعد الخضار لأنها تضعف تحته.
    sowing: اغرس شتلة مطعّمة فتية في مكانها الدائم مع متسع لجذرها الوتدي. وجود صنف ثانٍ يحسّن التلقيح.
    soil: طميية خصبة شديدة العمق ثابتة الرطوبة، ماؤها الأرضي غير مرتفع.
    toxic: قد يسبب الجوز المتعفن وقشوره رعاشًا للكلاب والماشية، ونشارة الجوز الأسود تصيب الخيل بالتهاب صفائح الحافر.
