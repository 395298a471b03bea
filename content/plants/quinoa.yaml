botanical: Chenopodium quinoa
family: Amaranthaceae
group: grain
life: annual
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 12
harvest: { days: 110, from: sowing }
soilPh: [6.0, 8.0]
spacingCm: 25
depthCm: 1
weeks:
  sow: [-2, 3]
problems: [downy-mildew, leaf-miners, aphids, flea-beetles, birds]
text:
  en:
    name: Quinoa
    synonyms: [Quinua]
    care: Great heat at flowering leaves the heads empty, and rain makes ripe seed sprout on the stalk. Cut when the leaves have dropped, then wash the grain until it stops foaming.
    sowing: Sow in cool ground in clearly marked rows, because the seedlings look just like the weed fat hen.
    soil: Open and well drained with moderate nitrogen; salt troubles it very little.
    toxic: Saponins in unwashed seed upset poultry and pigs, and the foliage can carry oxalate and nitrate harmful to ruminants.
  es:
    name: Quinua
    synonyms: [Quinoa, Kinwa]
    care: El calor fuerte en floración deja vanas las panojas, y la lluvia hace germinar el grano en pie. Corta cuando caigan las hojas y lava el grano hasta que no haga espuma.
    sowing: Siembra en tierra fresca y en surcos bien marcados, porque las plántulas son iguales al cenizo.
    soil: Suelto y drenado, con nitrógeno moderado; la sal apenas le afecta.
    toxic: Las saponinas del grano sin lavar sientan mal a aves y cerdos, y el follaje puede llevar oxalatos y nitratos dañinos para rumiantes.
  fr:
    name: Quinoa
    synonyms: [Riz du Pérou]
    care: La canicule à la floraison vide les panicules, et la pluie fait germer sur pied le grain mûr. Coupez après la chute des feuilles, puis lavez le grain jusqu'à ce qu'il ne mousse plus.
    sowing: Semez en terre fraîche, en rangs bien repérés, car les plantules ressemblent au chénopode blanc.
    soil: Aéré et drainé, modérément azoté ; le sel le gêne très peu.
    toxic: Les saponines du grain non lavé incommodent volailles et porcs, et le feuillage peut contenir oxalates et nitrates nocifs aux ruminants.
  de:
    name: Quinoa
    synonyms: [Reismelde, Inkareis]
    care: Große Hitze zur Blüte lässt die Rispen taub, und bei Regen keimt reife Saat am Stängel. Nach dem Blattfall schneiden und das Korn waschen, bis es nicht mehr schäumt.
    sowing: In kühlen Boden in gut markierte Reihen säen, denn die Keimlinge gleichen dem Weißen Gänsefuß.
    soil: Locker und durchlässig mit mäßig Stickstoff; Salz stört sie kaum.
    toxic: Saponine ungewaschener Körner schaden Geflügel und Schweinen, und das Laub kann für Wiederkäuer schädliches Oxalat und Nitrat enthalten.
  pt:
    name: Quinoa
    synonyms: [Quinua]
    care: Calor forte na florada deixa as panículas chochas, e a chuva faz o grão maduro germinar no pé. Corte quando as folhas caírem e lave o grão até parar de espumar.
    sowing: Semeie em terra fresca, em linhas bem marcadas, pois as plântulas são iguais às da ançarinha-branca.
    soil: Solto e drenado, com nitrogênio moderado; o sal pouco a incomoda.
    toxic: As saponinas do grão não lavado fazem mal a aves e porcos, e a folhagem pode ter oxalato e nitrato nocivos a ruminantes.
  it:
    name: Quinoa
    synonyms: [Quinua]
    care: Il gran caldo in fioritura lascia vuoti i panicoli, e la pioggia fa germinare sulla pianta il seme maturo. Tagliare a foglie cadute, poi lavare la granella finché non fa più schiuma.
    sowing: Seminare in terra fresca a file ben segnate, perché le plantule sono identiche al farinello.
    soil: Sciolto e drenato, con azoto moderato; il sale la disturba pochissimo.
    toxic: Le saponine del seme non lavato disturbano pollame e suini, e il fogliame può contenere ossalati e nitrati nocivi ai ruminanti.
  tr:
    name: Kinoa
    synonyms: [Quinoa]
    care: Çiçeklenmedeki aşırı sıcak salkımı boş bırakır, yağmur olgun taneyi sapında çimlendirir. Yapraklar dökülünce biçin, taneyi köpürmeyene dek yıkayın.
    sowing: Filizleri sirken otuna çok benzediğinden serin toprağa, iyi işaretlenmiş sıralara ekin.
    soil: Gevşek, süzek, orta azotlu toprak ister; tuzdan pek etkilenmez.
    toxic: Yıkanmamış tanedeki saponin kanatlı ve domuza dokunur; yaprakları geviş getirenlere zararlı oksalat ve nitrat taşıyabilir.
  ar:
    name: كينوا
    synonyms: [كينوة]
    care: الحر الشديد وقت الإزهار يترك النورات فارغة، والمطر ينبت الحب الناضج على ساقه. احصدها بعد سقوط الأوراق، ثم اغسل الحب حتى تنقطع رغوته.
    sowing: ازرعها في أرض باردة في سطور واضحة العلامات، لأن بادراتها تشبه عشبة الزربيح تمامًا.
    soil: مفككة جيدة الصرف معتدلة الآزوت، ولا تكاد تضرها الملوحة.
    toxic: صابونين الحب غير المغسول يؤذي الدواجن والخنازير، وقد تحمل الأوراق أكسالات ونترات تضر المجترات.
