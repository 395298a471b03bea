botanical: Mentha spicata
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 2
harvest:
  days: 50
  from: transplanting
soilPh: [6, 7.2]
spacingCm: 35
weeks:
  plantOut: [-2, 10]
problems: [rust, leaf-beetles, powdery-mildew, spider-mites]
text:
  en:
    name: Mint
    synonyms: [Spearmint, Peppermint]
    care: Confine it to a pot, or its runners will take the bed. Cut it to the ground at flowering for a clean second growth.
    sowing: Seed rarely comes true, so bury a piece of runner from a plant whose scent you like.
    soil: Moist and rich, renewed when the roots circle the pot.
  es:
    name: Hierbabuena
    synonyms: [Menta, Yerbabuena]
    care: Tenla en maceta o sus estolones ocuparán el bancal. Siégala a ras al florecer para un rebrote limpio.
    sowing: De semilla rara vez sale igual; entierra un estolón de una planta cuyo aroma te guste.
    soil: Húmedo y rico, renovado cuando las raíces den la vuelta a la maceta.
  fr:
    name: Menthe
    synonyms: [Menthe verte, Menthe poivrée]
    care: Gardez-la en pot, sinon ses stolons prennent toute la planche. Rabattez-la au sol à la floraison pour une repousse saine.
    sowing: Le semis est rarement fidèle ; enterrez un stolon d'un pied dont le parfum vous plaît.
    soil: Frais et riche, à renouveler quand les racines tournent dans le pot.
  de:
    name: Minze
    synonyms: [Grüne Minze, Pfefferminze]
    care: In einen Topf sperren, sonst erobern die Ausläufer das Beet. Zur Blüte bodennah abschneiden, dann treibt sie gesund nach.
    sowing: Samen fallen selten echt; lieber einen Ausläufer einer wohlriechenden Pflanze eingraben.
    soil: Feucht und nahrhaft, zu erneuern, wenn die Wurzeln im Topf kreisen.
  pt:
    name: Hortelã
    synonyms: [Menta, Hortelã-pimenta]
    care: Mantenha em vaso, ou os estolhos tomam o canteiro. Corte rente ao chão na florada para uma rebrota limpa.
    sowing: De semente raramente sai igual; enterre um estolho de uma planta cujo cheiro lhe agrade.
    soil: Úmido e rico, renovado quando as raízes derem a volta no vaso.
  it:
    name: Menta
    synonyms: [Menta romana, Menta piperita]
    care: Tienila in vaso o gli stoloni si prenderanno l'aiuola. Tagliala a terra alla fioritura per un ricaccio sano.
    sowing: Da seme è di rado fedele; interra uno stolone di una pianta di cui ti piace il profumo.
    soil: Umido e ricco, da rinnovare quando le radici girano nel vaso.
  tr:
    name: Nane
    synonyms: [Bahçe nanesi]
    care: Saksıda tutun, yoksa sürünücü kökleri bütün tarhı sarar. Temiz bir ikinci sürgün için çiçeklenirken dipten biçin.
    sowing: Tohumdan nadiren aynısı çıkar; kokusunu sevdiğiniz bitkiden bir kök parçası gömün.
    soil: Nemli ve zengin; kökler saksıyı dolanınca yenilenen toprak.
  ar:
    name: نعناع
    synonyms: [نعنع]
    care: يُحصر في أصيص وإلا احتلت مداداته الحوض. يُحش حتى الأرض عند الإزهار ليعطي نموًا ثانيًا نظيفًا.
    sowing: قلما تطابق البذور أصلها، فتُدفن قطعة مدادة من نبات طيب الرائحة.
    soil: تربة رطبة غنية تُجدد حين تلتف الجذور في الأصيص.
