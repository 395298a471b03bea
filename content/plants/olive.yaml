botanical: Olea europaea
family: Oleaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 21
soilPh: [6.0, 8.0]
spacingCm: 600
weeks:
  plantOut: [0, 8]
autumnWeeks: [-8, -3]
problems: [fruit-flies, olive-peacock-spot, scale-insects, verticillium-wilt, anthracnose]
text:
  en:
    name: Olive
    synonyms: [Olive tree]
    care: Prune after the worst cold until a bird could fly through the crown; long, severe frost kills the wood. For good oil, pick as the fruit turns colour and mill it at once.
    sowing: Plant staked, pot-grown cuttings in spring, or autumn where winters are mild. Avoid land that grew cotton or tomatoes.
    soil: Thin, stony, limy slopes will do, as long as water runs off freely.
  es:
    name: Olivo
    synonyms: [Aceituna, Oliva, Aceituno]
    care: Poda pasado el frío hasta que un pájaro pueda cruzar la copa; las heladas largas y fuertes matan la madera. Para buen aceite, cosecha en envero y muele enseguida.
    sowing: Planta con tutor en primavera, o en otoño si el invierno es suave. Evita tierras que tuvieron algodón o tomate.
    soil: Sirven laderas calizas, pedregosas y de poco fondo, siempre que el agua escurra.
  fr:
    name: Olivier
    synonyms: [Olive]
    care: Taillez après les grands froids, jusqu'à ce qu'un oiseau traverse la ramure ; un gel fort et long tue le bois. Pour une bonne huile, cueillez les olives tournantes et triturez aussitôt.
    sowing: Plantez avec tuteur au printemps, ou en automne sous hiver doux. Évitez les anciennes parcelles de coton ou de tomates.
    soil: Un coteau maigre, pierreux et calcaire convient, pourvu que l'eau s'évacue.
  de:
    name: Olive
    synonyms: [Olivenbaum, Ölbaum]
    care: Nach der größten Kälte so auslichten, dass ein Vogel hindurchfliegen kann; strenger Dauerfrost tötet das Holz. Für gutes Öl beim Farbumschlag ernten und sofort pressen.
    sowing: Topfware im Frühjahr mit Pfahl setzen, in milden Gegenden auch im Herbst. Ehemalige Tomaten- oder Baumwollflächen meiden.
    soil: Flachgründige, steinige Kalkhänge genügen, solange das Wasser gut abläuft.
  pt:
    name: Oliveira
    synonyms: [Azeitona, Oliva]
    care: Pode depois do frio até que um pássaro atravesse a copa; geadas fortes e longas matam a madeira. Para bom azeite, colha quando a azeitona mudar de cor e moa logo.
    sowing: Plante com tutor na primavera, ou no outono se o inverno for ameno. Evite terras que tiveram algodão ou tomate.
    soil: Encostas rasas, pedregosas e calcárias servem, contanto que a água escoe.
  it:
    name: Olivo
    synonyms: [Ulivo, Oliva]
    care: Pota passato il grande freddo, finché un uccello possa attraversare la chioma; il gelo forte e lungo uccide il legno. Per un buon olio raccogli all'invaiatura e frangi subito.
    sowing: Pianta con tutore in primavera, o in autunno dove l'inverno è mite. Evita campi già coltivati a pomodoro o cotone.
    soil: Vanno bene pendii magri, sassosi e calcarei, purché l'acqua sgrondi.
  tr:
    name: Zeytin
    synonyms: [Zeytin ağacı]
    care: Soğuklar geçince içinden kuş uçacak kadar açarak budayın; uzun ve sert don dalları öldürür. İyi yağ için renk dönerken toplayıp bekletmeden sıktırın.
    sowing: Tüplü fidanı ilkbaharda, ılık yörelerde sonbaharda herekle dikin. Pamuk veya domates ekilmiş tarladan kaçının.
    soil: Su akıp gittiği sürece sığ, taşlı ve kireçli yamaçlar yeterlidir.
  ar:
    name: الزيتون
    synonyms: [زيتونة, أزمور]
    care: قلّم بعد انقضاء البرد حتى يستطيع العصفور عبور الشجرة، واعلم أن الصقيع الشديد الطويل يقتل الخشب. للزيت الجيد اقطف عند تحوّل اللون واعصر فورًا.
    sowing: اغرس الشتلات مع دعامة ربيعًا، أو خريفًا حيث الشتاء معتدل. تجنب أرضًا زُرعت قطنًا أو طماطم.
    soil: تكفيه السفوح الكلسية الحجرية القليلة العمق ما دام الماء ينصرف عنها.
