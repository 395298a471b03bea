text:
  en:
    name: Gut worms
    signs: Animals lose weight, scour or look dull, and grazers may show pale eyelids or swelling under the jaw.
    vet: Have dung tested within the week before worming, and call the same day for white eyelids or weakness.
  es:
    name: Lombrices intestinales
    signs: Los animales adelgazan, tienen diarrea o mal aspecto, y los de pasto pueden mostrar párpados pálidos o papo bajo la mandíbula.
    vet: Haz analizar las heces esa semana antes de desparasitar, y llama el mismo día si hay párpados blancos o debilidad.
  fr:
    name: Vers digestifs
    signs: Les bêtes maigrissent, ont la diarrhée ou l’air terne, parfois les paupières pâles ou un œdème sous la mâchoire.
    vet: Faites analyser les crottes dans la semaine avant de vermifuger, et appelez le jour même en cas de paupières blanches ou de faiblesse.
  de:
    name: Magen-Darm-Würmer
    signs: Die Tiere magern ab, haben Durchfall oder wirken struppig, Weidetiere zeigen oft blasse Lider oder ein Kehlgangsödem.
    vet: Vor dem Entwurmen binnen einer Woche Kot untersuchen lassen, bei weißen Schleimhäuten oder Schwäche am selben Tag anrufen.
  pt:
    name: Verminose
    signs: Os animais emagrecem, têm diarreia ou ficam sem viço, e os de pasto podem ter pálpebras pálidas ou papeira.
    vet: Examine as fezes na mesma semana antes de vermifugar, e chame no dia se houver pálpebras brancas ou fraqueza.
  it:
    name: Vermi intestinali
    signs: Gli animali dimagriscono, hanno diarrea o aspetto spento, e al pascolo mostrano mucose pallide o gonfiore sotto la mandibola.
    vet: Fai esaminare le feci entro la settimana prima di sverminare, e chiama in giornata per mucose bianche o debolezza.
  tr:
    name: Mide bağırsak kurtları
    signs: Hayvanlar zayıflar, ishal olur veya donuklaşır; otlayanlarda göz kapağı solar, çene altı şişebilir.
    vet: İlaçlamadan önce o hafta dışkı tahlili yaptırın; göz kapağı bembeyazsa veya halsizlik varsa aynı gün arayın.
  ar:
    name: الديدان المعوية
    signs: تهزل الحيوانات أو تسهل أو يبهت مظهرها، وقد تشحب جفون الراعية منها أو يتورم أسفل فكها.
    vet: حلّل الروث خلال أسبوع قبل إعطاء طارد الديدان، واتصل في اليوم نفسه عند بياض الجفون أو الضعف.
