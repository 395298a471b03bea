text:
  en:
    name: Strangles
    signs: Fever comes with thick nasal discharge and swollen glands under the jaw that may burst.
    vet: Isolate and call that day, or at once if breathing is noisy; it is very contagious and reportable in some places.
  es:
    name: Papera equina (gurma)
    signs: Hay fiebre, moco espeso y ganglios hinchados bajo la mandíbula que pueden reventar.
    vet: Aísla y llama ese día, o al instante si respira con ruido; es muy contagiosa y en algunos lugares se notifica.
  fr:
    name: Gourme
    signs: La fièvre s’accompagne d’un jetage épais et de ganglions enflés sous l’auge, qui peuvent percer.
    vet: Isolez et appelez le jour même, aussitôt si la respiration est bruyante ; très contagieuse, elle est à déclarer dans certains pays.
  de:
    name: Druse
    signs: Zum Fieber kommen eitriger Nasenausfluss und geschwollene Kehlgangslymphknoten, die aufbrechen können.
    vet: Absondern und am selben Tag anrufen, bei Atemgeräuschen sofort; sie ist hochansteckend und mancherorts meldepflichtig.
  pt:
    name: Garrotilho
    signs: A febre vem com catarro grosso e gânglios inchados sob a mandíbula, que podem estourar.
    vet: Isole e chame no dia, ou na hora se a respiração fizer ruído; é muito contagioso e notificável em alguns lugares.
  it:
    name: Adenite equina
    signs: La febbre si accompagna a scolo nasale denso e linfonodi gonfi sotto la mandibola, che possono aprirsi.
    vet: Isola e chiama in giornata, subito se il respiro è rumoroso; è molto contagiosa e in certi luoghi va segnalata.
  tr:
    name: Su sakağısı (gurm)
    signs: Ateşe koyu burun akıntısı ve çene altında patlayabilen şiş bezler eşlik eder.
    vet: Ayırın ve o gün, solunum hırıltılıysa hemen arayın; çok bulaşıcıdır, bazı yerlerde bildirilir.
  ar:
    name: خناق الخيل
    signs: حمى مع إفراز أنفي غليظ وتورم غدد تحت الفك قد تنفجر.
    vet: اعزل واتصل في اليوم نفسه، وفورًا إن سُمع للتنفس صوت، فهو شديد العدوى ويُبلَّغ عنه في بعض الأماكن.
