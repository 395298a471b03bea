botanical: Medicago sativa
family: Fabaceae
group: fodder
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 14
harvest: { days: 75, from: sowing }
soilPh: [6.5, 7.5]
depthCm: 1
weeks:
  sow: [-3, 4]
autumnWeeks: [-10, -6]
problems: [weevils, aphids, root-rot, verticillium-wilt, leaf-spot]
text:
  en:
    name: Lucerne
    synonyms: [Alfalfa]
    care: Mow as the first flowers show and turn the hay while dewy to save the leaf. Rest the stand for six weeks before autumn frost so that the roots can refill.
    sowing: Inoculate the seed, drill into a firm bed and roll. Never reseed straight after old lucerne, which poisons its own seedlings.
    soil: Deep, limed and well drained, with phosphate and potash put back after cutting.
    toxic: Lush or wet growth causes fatal frothy bloat in cattle, sheep and goats, and blister beetles baled in the hay can kill horses.
  es:
    name: Alfalfa
    synonyms: [Mielga, Alfalfe]
    care: Siega con las primeras flores y voltea el heno con rocío para no perder hoja. Déjala descansar seis semanas antes de las heladas de otoño para que recargue las raíces.
    sowing: Inocula la semilla, siembra en cama firme y pasa el rodillo. No resiembres sobre alfalfar viejo, que intoxica a sus propias plántulas.
    soil: Profundo, encalado y drenado, reponiendo fósforo y potasio tras los cortes.
    toxic: Tierna o mojada causa timpanismo espumoso mortal en vacas, ovejas y cabras, y las cantáridas en el heno pueden matar caballos.
  fr:
    name: Luzerne
    synonyms: [Alfalfa]
    care: Fauchez aux premières fleurs et retournez le foin à la rosée pour garder les feuilles. Laissez six semaines de repos avant les gelées d'automne, le temps que les racines refassent leurs réserves.
    sowing: Inoculez, semez sur sol rappuyé et roulez. Ne ressemez jamais derrière une vieille luzerne, toxique pour ses propres plantules.
    soil: Profond, chaulé et sain, avec phosphore et potasse restitués après les coupes.
    toxic: Jeune ou mouillée, elle cause une météorisation mortelle chez bovins, moutons et chèvres, et les cantharides prises dans le foin peuvent tuer un cheval.
  de:
    name: Luzerne
    synonyms: [Alfalfa, Ewiger Klee]
    care: Bei Blühbeginn mähen und das Heu im Tau wenden, damit die Blätter dranbleiben. Vor dem Herbstfrost sechs Wochen Ruhe geben, damit die Wurzeln Reserven einlagern.
    sowing: Saatgut impfen, in festes Saatbett drillen und walzen. Nie direkt nach alter Luzerne säen, sie hemmt die eigenen Keimlinge.
    soil: Tiefgründig, gekalkt und durchlässig; Phosphat und Kali nach den Schnitten ersetzen.
    toxic: Junger oder nasser Aufwuchs verursacht bei Rind, Schaf und Ziege tödliche Schaumblähung, und Ölkäfer im Heu können Pferde töten.
  pt:
    name: Alfafa
    synonyms: [Luzerna]
    care: Corte nas primeiras flores e vire o feno com orvalho para não perder folha. Dê seis semanas de descanso antes das geadas de outono, para as raízes refazerem reservas.
    sowing: Inocule a semente, semeie em leito firme e passe o rolo. Não ressemeie sobre alfafal velho, que intoxica as próprias plântulas.
    soil: Profundo, corrigido e drenado, repondo fósforo e potássio após os cortes.
    toxic: Tenra ou molhada, causa timpanismo espumoso fatal em bovinos, ovinos e caprinos, e cantáridas no feno podem matar cavalos.
  it:
    name: Erba medica
    synonyms: [Medica, Erba spagna]
    care: Falciare ai primi fiori e rivoltare il fieno con la rugiada per salvare le foglie. Lasciare sei settimane di riposo prima delle gelate autunnali, perché le radici rifacciano le riserve.
    sowing: Inoculare il seme, seminare su letto sodo e rullare. Mai riseminare su un vecchio medicaio, tossico per le sue stesse plantule.
    soil: Profondo, calcareo e drenato, restituendo fosforo e potassio dopo gli sfalci.
    toxic: Giovane o bagnata causa meteorismo schiumoso mortale in bovini, pecore e capre, e le cantaridi nel fieno possono uccidere i cavalli.
  tr:
    name: Yonca
    synonyms: [Adi yonca, Kaba yonca]
    care: İlk çiçekler görününce biçin, yaprağı dökülmesin diye otu çiyliyken çevirin. Kökler besin depolasın diye güz donlarından önce altı hafta dinlendirin.
    sowing: Tohumu bakteriyle aşılayıp sıkı yatağa ekin, merdane çekin. Eski yoncalık kendi filizini zehirlediğinden hemen ardına ekmeyin.
    soil: Derin, kireçli ve süzek olmalı; biçimlerle kalkan fosfor ve potası geri verin.
    toxic: Körpe ya da ıslak yonca sığır, koyun ve keçide öldürücü köpüklü şişkinlik yapar; balyaya karışan yakı böcekleri atları öldürebilir.
  ar:
    name: برسيم حجازي
    synonyms: [فصة, جت, قت, صفصفة]
    care: حشّه مع أول الأزهار وقلّب الدريس وهو ندي لتحفظ أوراقه. أرحه ستة أسابيع قبل صقيع الخريف لتستعيد الجذور مخزونها.
    sowing: لقّح البذور بالعقدين وازرعها في مهد متماسك ثم ادحله. لا تزرعه عقب حقل قديم منه لأنه يسمم بادراته.
    soil: عميقة كلسية جيدة الصرف، مع تعويض الفوسفات والبوتاس بعد الحشات.
    toxic: الغض أو المبتل منه يسبب نفاخًا رغويًا قاتلًا للأبقار والأغنام والماعز، والخنافس الحارقة في الدريس قد تقتل الخيل.
