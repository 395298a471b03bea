text:
  en:
    name: Newcastle disease
    signs: Birds gasp, pass green droppings and lay soft eggs, and survivors may have twisted necks.
    vet: Gasping with nervous signs or several deaths is notifiable without delay; handlers can get sore eyes from it.
  es:
    name: Enfermedad de Newcastle
    signs: Las aves boquean, tienen heces verdes y ponen huevos blandos, y algunas quedan con el cuello torcido.
    vet: El ahogo con signos nerviosos o varias muertes debe declararse sin demora; puede causar conjuntivitis a quien las maneja.
  fr:
    name: Maladie de Newcastle
    signs: Les oiseaux suffoquent, ont des fientes vertes et pondent des œufs mous, et les survivants gardent parfois le cou tordu.
    vet: Suffocation avec troubles nerveux ou morts multiples sont à déclarer sans délai ; elle peut donner une conjonctivite au soigneur.
  de:
    name: Newcastle-Krankheit
    signs: Die Tiere japsen, koten grün und legen weichschalige Eier, Überlebende verdrehen oft den Hals.
    vet: Atemnot mit Nervenstörungen oder mehrere Todesfälle sind unverzüglich anzuzeigen; Halter können eine Bindehautentzündung bekommen.
  pt:
    name: Doença de Newcastle
    signs: As aves ofegam, têm fezes verdes e põem ovos moles, e algumas ficam de pescoço torto.
    vet: Falta de ar com sinais nervosos ou várias mortes exige notificação sem demora; pode causar conjuntivite no tratador.
  it:
    name: Malattia di Newcastle
    signs: Gli animali boccheggiano, hanno feci verdi e uova molli, e i superstiti possono avere il torcicollo.
    vet: Affanno con segni nervosi o più morti va denunciato senza indugio; può dare congiuntivite a chi li maneggia.
  tr:
    name: Yalancı tavuk vebası
    signs: Kanatlılar ağzı açık solur, yeşil dışkılar, yumuşak kabuklu yumurta yapar; kurtulanların boynu dönebilir.
    vet: Sinirsel belirtili solunum güçlüğü veya birkaç ölüm gecikmeden ihbar edilmelidir; bakıcıda göz iltihabı yapabilir.
  ar:
    name: مرض نيوكاسل
    signs: تلهث الطيور ويخضرّ زرقها ويلين قشر بيضها، وقد تلتوي أعناق الناجية.
    vet: اللهاث مع أعراض عصبية أو تعدد النفوق يوجب التبليغ بلا تأخير، وقد يسبب التهاب العين لمن يخالطها.
