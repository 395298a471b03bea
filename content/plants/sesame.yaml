botanical: Sesamum indicum
family: Pedaliaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 14
harvest: { days: 100, from: sowing }
soilPh: [5.5, 7.5]
spacingCm: 15
depthCm: 1.5
weeks:
  sow: [3, 7]
problems: [root-rot, fusarium-wilt, leaf-spot, whitefly]
text:
  en:
    name: Sesame
    synonyms: [Benne, Simsim]
    care: Cut as the lowest capsules yellow, before they burst. Stand the sheaves upright on a sheet for a fortnight, then turn them over and tap the seed out.
    sowing: Mix with sand and sow into hot, already moist ground; watering afterwards forms a crust the seedlings cannot break.
    soil: Light and free of salt; even a day of standing water can kill it.
  es:
    name: Sésamo
    synonyms: [Ajonjolí]
    care: Corta cuando amarilleen las cápsulas bajas, antes de que revienten. Deja las gavillas de pie sobre una lona quince días, luego voltéalas y sacude la semilla.
    sowing: Mezcla con arena y siembra en tierra caliente y ya húmeda; regar después forma una costra que las plántulas no rompen.
    soil: Ligero y sin sal; un solo día encharcado puede matarlo.
  fr:
    name: Sésame
    synonyms: [Bène]
    care: Coupez quand les capsules du bas jaunissent, avant qu'elles n'éclatent. Dressez les bottes quinze jours sur une bâche, puis retournez-les et tapez pour faire tomber les graines.
    sowing: Mêlez de sable et semez en terre chaude déjà humide ; arroser ensuite forme une croûte infranchissable pour les plantules.
    soil: Léger et sans sel ; un seul jour d'eau stagnante peut le tuer.
  de:
    name: Sesam
    synonyms: [Sesamsaat]
    care: Schneiden, wenn die untersten Kapseln gelb werden, bevor sie platzen. Die Garben zwei Wochen aufrecht auf eine Plane stellen, dann umdrehen und die Samen ausklopfen.
    sowing: Mit Sand gemischt in sehr warmen, schon feuchten Boden säen; späteres Gießen bildet eine Kruste, an der die Keimlinge scheitern.
    soil: Leicht und salzfrei; schon ein Tag Staunässe kann ihn umbringen.
  pt:
    name: Gergelim
    synonyms: [Sésamo]
    care: Corte quando as cápsulas de baixo amarelarem, antes que estourem. Deixe os feixes em pé sobre uma lona por quinze dias, depois vire e bata para soltar a semente.
    sowing: Misture com areia e semeie em terra quente e já úmida; regar depois forma uma crosta que as plântulas não rompem.
    soil: Leve e sem sal; um só dia de água parada pode matá-lo.
  it:
    name: Sesamo
    synonyms: [Giuggiulena]
    care: Tagliare quando ingialliscono le capsule più basse, prima che scoppino. Tenere i covoni in piedi su un telo per quindici giorni, poi capovolgerli e batterli per far uscire il seme.
    sowing: Mescolare con sabbia e seminare in terra calda già umida; irrigare dopo forma una crosta che le plantule non rompono.
    soil: Leggero e senza sale; basta un giorno di ristagno a ucciderlo.
  tr:
    name: Susam
    synonyms: [Küncü]
    care: Alt kapsüller sararınca, çatlamadan yolun. Demetleri bez üstünde iki hafta gümül hâlinde dik tutun, sonra ters çevirip silkeleyin.
    sowing: Kumla karıştırıp sıcak, tavlı toprağa ekin; sonradan sulamak filizin kıramayacağı bir kaymak oluşturur.
    soil: Hafif ve tuzsuz olmalı; bir günlük göllenme bile öldürebilir.
  ar:
    name: سمسم
    synonyms: [جلجلان, زنجلان]
    care: اقطعه حين تصفرّ القرون السفلى وقبل أن تتفتح. أوقف الحزم على مفرش أسبوعين، ثم اقلبها وانفضها لتسقط البذور.
    sowing: اخلطه بالرمل وازرعه في أرض حارة مروية سلفًا، فالري بعد البذر يكوّن قشرة لا تخترقها البادرات.
    soil: خفيفة خالية من الملح، وقد يقتله ركود الماء يومًا واحدًا.
