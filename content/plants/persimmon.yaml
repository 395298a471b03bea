botanical: Diospyros kaki
family: Ebenaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [5.5, 6.8]
spacingCm: 500
weeks:
  plantOut: [-4, 2]
problems: [fruit-flies, mealybugs, leaf-spot, birds]
text:
  en:
    name: Persimmon
    synonyms: [Kaki, Sharon fruit]
    care: Too much nitrogen or erratic watering makes it shed young fruit. Clip the crop with the calyx attached, and let astringent kinds turn soft as jelly, or peel and hang them to dry.
    sowing: Plant a grafted tree before bud break without bending the taproot. Its roots are naturally black, not rotten.
    soil: Deep, slightly acid loam or clay loam, free of salt.
    toxic: Eaten in quantity, the fruit, especially unripe, can form a hard mass that blocks a horse's stomach.
  es:
    name: Caqui
    synonyms: [Kaki, Palosanto, Persimón]
    care: El exceso de nitrógeno o el riego irregular le hacen tirar la fruta. Corta los caquis con su cáliz y deja que los astringentes se ablanden del todo, o sécalos pelados.
    sowing: Planta el injerto antes de la brotación sin doblar la raíz principal. Sus raíces son negras por naturaleza.
    soil: Franco o franco arcilloso, profundo, algo ácido y libre de sales.
    toxic: Comidos en cantidad, sobre todo verdes, los frutos pueden formar una masa que obstruye el estómago del caballo.
  fr:
    name: Plaqueminier
    synonyms: [Kaki]
    care: Trop d'azote ou des arrosages irréguliers font chuter les jeunes fruits. Coupez les kakis avec leur calice et laissez blettir les variétés astringentes, ou faites-les sécher pelées.
    sowing: Plantez un sujet greffé avant le débourrement sans plier le pivot. Ses racines sont naturellement noires.
    soil: Limon ou limon argileux profond, un peu acide et sans sel.
    toxic: Mangés en quantité, surtout verts, les fruits peuvent former une masse qui obstrue l'estomac du cheval.
  de:
    name: Kaki
    synonyms: [Kakipflaume, Sharonfrucht, Persimone]
    care: Bei zu viel Stickstoff oder unregelmäßigem Gießen fallen junge Früchte ab. Mit Kelch abschneiden und herbe Sorten geleeweich werden lassen oder geschält zum Trocknen aufhängen.
    sowing: Veredelte Bäume vor dem Austrieb setzen, ohne die Pfahlwurzel zu knicken. Die Wurzeln sind von Natur aus schwarz.
    soil: Tiefgründiger, schwach saurer, auch toniger Lehm ohne Salzbelastung.
    toxic: Größere Mengen vor allem unreifer Früchte können im Pferdemagen einen harten, verstopfenden Klumpen bilden.
  pt:
    name: Caquizeiro
    synonyms: [Caqui, Dióspiro, Diospireiro]
    care: Nitrogênio demais ou rega irregular derrubam os frutos novos. Corte os caquis com o cálice e deixe os taninosos amolecer por completo, ou descasque e pendure para secar.
    sowing: Plante a muda enxertada antes da brotação, sem dobrar a raiz principal. As raízes são pretas por natureza.
    soil: Franco ou franco-argiloso, profundo, levemente ácido e livre de sais.
    toxic: Comidos em quantidade, sobretudo verdes, os frutos podem formar uma massa que obstrui o estômago do cavalo.
  it:
    name: Cachi
    synonyms: [Kaki, Loto, Diospero]
    care: Troppo azoto o irrigazioni irregolari provocano la cascola. Taglia i frutti con il calice e lascia ammezzire le varietà astringenti, oppure sbucciale e appendile a seccare.
    sowing: Pianta l'astone prima del germogliamento senza piegare il fittone. Le sue radici sono nere per natura.
    soil: Franco o franco-argilloso, profondo, appena acido e privo di sali.
    toxic: Mangiati in quantità, specie acerbi, i frutti possono formare una massa che ostruisce lo stomaco del cavallo.
  tr:
    name: Trabzon hurması
    synonyms: [Cennet hurması, Cennet elması, Amme]
    care: Fazla azot veya düzensiz sulama küçük meyveleri döktürür. Çanak yaprağıyla birlikte kesin; buruk çeşitleri iyice yumuşayana dek bekletin ya da soyup asarak kurutun.
    sowing: Aşılı fidanı gözler uyanmadan, kazık kökünü bükmeden dikin. Kökleri doğal olarak siyahtır, çürük sanmayın.
    soil: Derin, hafif asitli ve tuzsuz, tınlı veya killi tınlı toprak.
    toxic: Özellikle ham meyveler çok yenirse atın midesini tıkayan sert bir kitle oluşturabilir.
  ar:
    name: الكاكي
    synonyms: [كاكا, خرما, برسيمون]
    care: كثرة الآزوت أو اضطراب الري تسقط الثمار الصغيرة. قصّ الثمرة مع كأسها، واترك الأصناف القابضة حتى تلين تمامًا أو قشّرها وعلّقها لتجف.
    sowing: اغرس الشتلة المطعّمة قبل تفتح البراعم دون ثني الجذر الوتدي. جذوره سوداء بطبيعتها وليست متعفنة.
    soil: طميية أو طميية طينية، عميقة خفيفة الحموضة خالية من الأملاح.
    toxic: الإكثار من الثمار، وخاصة الفجة، قد يكوّن كتلة صلبة تسد معدة الحصان.
