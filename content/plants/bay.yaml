botanical: Laurus nobilis
family: Lauraceae
group: herb
life: perennial
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 10
soilPh: [5.5, 7.0]
spacingCm: 150
weeks:
  plantOut: [1, 8]
problems: [scale-insects, leaf-spot, root-rot]
text:
  en:
    name: Bay
    synonyms: [Bay laurel, Sweet bay]
    care: Shape with secateurs in summer, as shears leave brown half-leaves, and pull off suckers. Shelter it from freezing wind and move potted trees into a cool, bright room for hard winters.
    sowing: Buy a young plant or root half-ripe cuttings in late summer; seed can take half a year to sprout.
    soil: Any that drains freely, with a loam-based mix for growing in tubs.
  es:
    name: Laurel
    synonyms: [Laurel de cocina, Lauro]
    care: Dale forma en verano con tijeras de podar, sin partir las hojas, y arranca los chupones. Resguárdalo del viento helado y guarda las macetas en un lugar fresco y luminoso en inviernos duros.
    sowing: Compra una planta joven o enraíza esquejes semileñosos a finales de verano; la semilla puede tardar medio año.
    soil: Cualquiera que drene bien; en macetón, una mezcla con tierra franca.
  fr:
    name: Laurier-sauce
    synonyms: [Laurier noble]
    care: Taillez en été au sécateur, la cisaille laissant des demi-feuilles brunes, et ôtez les drageons. Abritez-le de la bise et rentrez les pots dans une pièce fraîche et claire par grand froid.
    sowing: Achetez un jeune plant ou bouturez du bois semi-aoûté en fin d'été ; la graine peut mettre six mois à lever.
    soil: Tout sol drainant, avec un mélange à base de terre franche en bac.
  de:
    name: Lorbeer
    synonyms: [Echter Lorbeer, Gewürzlorbeer]
    care: Im Sommer mit der Gartenschere formen, da die Heckenschere braune Blatthälften hinterlässt, und Ausläufer entfernen. Vor eisigem Wind schützen und Kübel in harten Wintern kühl und hell stellen.
    sowing: Jungpflanze kaufen oder im Spätsommer halbreife Stecklinge bewurzeln; Samen brauchen bis zu einem halben Jahr.
    soil: Jeder durchlässige Boden, im Kübel eine Mischung mit Lehmanteil.
  pt:
    name: Louro
    synonyms: [Loureiro]
    care: Dê forma no verão com tesoura de poda, sem partir as folhas, e tire os rebentos da base. Proteja do vento gelado e recolha os vasos a um local fresco e claro em invernos rigorosos.
    sowing: Compre uma muda ou enraíze estacas semilenhosas no fim do verão; a semente pode levar meio ano para nascer.
    soil: Qualquer um que drene bem; em vaso, mistura com terra franca.
  it:
    name: Alloro
    synonyms: [Lauro]
    care: Dare forma in estate con le forbici, perché il tosasiepi lascia mezze foglie brune, e togliere i polloni. Riparare dal vento gelido e negli inverni rigidi ritirare i vasi al fresco e alla luce.
    sowing: Comprare una piantina o radicare talee semilegnose a fine estate; il seme può impiegare sei mesi a nascere.
    soil: Qualsiasi purché drenato; in vaso, un miscuglio con terra di campo.
  tr:
    name: Defne
    synonyms: [Akdeniz defnesi, Har]
    care: Yazın yaprakları ortadan kesmeden budama makasıyla şekil verin, dip sürgünlerini alın. Ayazlı rüzgârdan koruyun; sert kışlarda saksıları serin ve aydınlık bir yere taşıyın.
    sowing: Fidan alın ya da yaz sonunda yarı odunsu çelik köklendirin; tohumun çimlenmesi altı ayı bulabilir.
    soil: Suyu süzen her toprak olur; saksıda tınlı bir karışım kullanın.
  ar:
    name: غار
    synonyms: [ورق الغار, رند, لورا, ورق سيدنا موسى]
    care: شكّله صيفًا بمقص التقليم دون قطع الأوراق من وسطها، وأزل السرطانات. احمه من الريح القارسة، وانقل الأصص إلى مكان بارد مضيء في الشتاء القاسي.
    sowing: اشتر شتلة أو جذّر عقلًا نصف خشبية آخر الصيف، فالبذرة قد تحتاج نصف عام لتنبت.
    soil: أي تربة جيدة الصرف، مع خلطة طميية عند الزراعة في الأصص.
