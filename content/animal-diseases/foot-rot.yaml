text:
  en:
    name: Foot rot
    signs: Lame animals graze on their knees, with foul-smelling rot lifting the horn between the claws.
    vet: Get treatment within three days of lameness, sooner if a foot is swollen or maggoty, and separate the lame.
  es:
    name: Pedero
    signs: Los animales cojos pastan de rodillas, con una podredumbre fétida que despega la pezuña.
    vet: Busca tratamiento en tres días, antes si el pie está hinchado o con gusanos, y aparta a los cojos.
  fr:
    name: Piétin
    signs: Les bêtes boiteuses broutent à genoux, et une pourriture fétide décolle la corne entre les onglons.
    vet: Faites traiter sous trois jours, plus tôt si le pied est enflé ou infesté d’asticots, et isolez les boiteuses.
  de:
    name: Moderhinke
    signs: Lahme Tiere grasen kniend, und stinkende Fäule löst vom Klauenspalt her das Horn.
    vet: Binnen drei Tagen behandeln lassen, bei Schwellung oder Maden früher, und lahme Tiere abtrennen.
  pt:
    name: Podridão dos cascos
    signs: Os animais mancos pastam ajoelhados, com podridão fétida descolando o casco entre as unhas.
    vet: Busque tratamento em até três dias, antes se o pé estiver inchado ou com larvas, e separe os mancos.
  it:
    name: Pedaina (zoppina)
    signs: I capi zoppi pascolano in ginocchio, e un marciume fetido scolla il corno tra gli unghielli.
    vet: Fai curare entro tre giorni, prima se il piede è gonfio o ha larve, e separa gli zoppi.
  tr:
    name: Piyeten
    signs: Topallayan hayvan diz çökerek otlar; pis kokulu çürük, tırnağı aradan başlayarak kaldırır.
    vet: Üç gün içinde, ayak şiş veya kurtluysa daha erken tedavi ettirin ve topalları ayırın.
  ar:
    name: تعفن الأظلاف
    signs: ترعى الحيوانات العرجاء جاثية على ركبها، ويفصل عفن كريه الرائحة غلاف الظلف بدءًا مما بين الظلفين.
    vet: اطلب العلاج خلال ثلاثة أيام، وأبكر إن تورمت القدم أو دوّدت، وافصل العرجاء.
