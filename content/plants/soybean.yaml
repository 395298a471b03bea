botanical: Glycine max
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 6
harvest:
  days: 100
  from: sowing
soilPh: [6.0, 6.8]
spacingCm: 8
depthCm: 3.5
weeks:
  sow: [1, 6]
problems: [stink-bugs, rust, white-mould, spider-mites, birds]
text:
  en:
    name: Soya bean
    synonyms: [Soybean, Edamame]
    care: Choose a variety bred for your latitude, as day length decides when it flowers, and water while pods fill. Pick plump and green for edamame, or wait for leaf fall for dry beans.
    sowing: Coat the seed with its own strain of rhizobium the first time, and guard the emerging seedlings from pigeons.
    soil: Warm, uncompacted loam low in nitrogen; too much lime yellows the leaves.
    toxic: Raw beans block protein digestion in pigs, poultry and young calves, so they must be heat-treated before feeding.
  es:
    name: Soja
    synonyms: [Soya, Edamame]
    care: Elige una variedad para tu latitud, pues la duración del día decide la floración, y riega durante el llenado. Recoge en verde para edamame o espera a que caiga la hoja para grano.
    sowing: La primera vez inocula la semilla con su rizobio específico y protege las plántulas de las palomas.
    soil: Franco, cálido, suelto y pobre en nitrógeno; con mucha cal amarillea.
    toxic: El grano crudo impide digerir la proteína a cerdos, aves y terneros, y debe tratarse con calor.
  fr:
    name: Soja
    synonyms: [Edamame, Soya]
    care: Choisissez une variété adaptée à votre latitude, la durée du jour réglant la floraison, et arrosez au remplissage des gousses. Cueillez vert pour l'edamame, ou après la chute des feuilles pour le grain.
    sowing: Inoculez la semence avec son rhizobium propre la première fois et protégez la levée des pigeons.
    soil: Chaud, non tassé et pauvre en azote; trop de calcaire jaunit les feuilles.
    toxic: Les graines crues bloquent la digestion des protéines chez porcs, volailles et jeunes veaux, et doivent être toastées.
  de:
    name: Sojabohne
    synonyms: [Soja, Edamame]
    care: Eine Sorte für den eigenen Breitengrad wählen, da die Tageslänge die Blüte steuert, und zur Kornfüllung wässern. Für Edamame prall und grün pflücken, für Trockenbohnen den Blattfall abwarten.
    sowing: Beim ersten Anbau mit Soja-Knöllchenbakterien impfen und die Keimlinge vor Tauben schützen.
    soil: Warmer, unverdichteter, stickstoffarmer Lehm; zu viel Kalk lässt die Blätter vergilben.
    toxic: Rohe Sojabohnen hemmen die Eiweißverdauung bei Schweinen, Geflügel und Kälbern und müssen vor dem Füttern erhitzt werden.
  pt:
    name: Soja
    synonyms: [Edamame, Feijão-soja]
    care: Escolha uma cultivar para a sua latitude, pois a duração do dia comanda a florada, e regue no enchimento das vagens. Colha verde para edamame ou espere as folhas caírem para grão.
    sowing: No primeiro plantio, inocule a semente com o rizóbio próprio e proteja as plântulas das pombas.
    soil: Franco, quente, descompactado e com pouco nitrogênio; calcário demais amarela as folhas.
    toxic: O grão cru bloqueia a digestão de proteína em porcos, aves e bezerros e precisa ser tostado antes.
  it:
    name: Soia
    synonyms: [Edamame]
    care: Scegli una varietà adatta alla tua latitudine, perché la durata del giorno regola la fioritura, e irriga al riempimento dei baccelli. Cogli verde per l'edamame o attendi la caduta delle foglie per la granella.
    sowing: La prima volta inocula il seme con il suo rizobio e difendi i germogli dai colombi.
    soil: Caldo, non compattato e povero di azoto; troppo calcare ingiallisce le foglie.
    toxic: I semi crudi ostacolano la digestione delle proteine in maiali, pollame e vitelli, e vanno prima tostati.
  tr:
    name: Soya
    synonyms: [Soya fasulyesi, Edamame]
    care: Çiçeklenmeyi gün uzunluğu belirlediğinden enleminize uygun çeşit seçin ve tane dolarken sulayın. Edamame için dolgun ve yeşilken toplayın, kuru tane için yaprak dökümünü bekleyin.
    sowing: İlk ekimde tohumu soyaya özgü bakteriyle aşılayın ve çıkan filizleri güvercinlerden koruyun.
    soil: Sıcak, sıkışmamış, azotu az tınlı toprak; fazla kireç yaprakları sarartır.
    toxic: Çiğ tane domuz, kanatlı ve buzağılarda protein sindirimini engeller; yedirmeden önce ısıl işlem gerekir.
  ar:
    name: فول الصويا
    synonyms: [صويا, صوجا]
    care: اختر صنفًا يلائم خط عرضك لأن طول النهار يحدد إزهاره، واروِ عند امتلاء القرون. اقطفه أخضر ممتلئًا للأكل الطازج، أو انتظر سقوط الأوراق للحب الجاف.
    sowing: لقّح البذور ببكتيريا العقد الخاصة به في أول زراعة، واحمِ البادرات من الحمام.
    soil: تربة طميية دافئة غير مرصوصة قليلة النيتروجين، وكثرة الكلس تصفّر أوراقه.
    toxic: الحبوب النيئة تعطل هضم البروتين عند الخنازير والدواجن والعجول، فلا بد من معاملتها بالحرارة.
